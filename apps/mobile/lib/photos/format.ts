/** Decimal units, as the limits are. Round up with `Math.ceil` so that a size over a limit never equals it. */
export function formatBytes(bytes: number, round: (value: number) => number = Math.round): string {
  const kilobytes = Math.max(1, round(bytes / 1000));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(round(bytes / 100_000) / 10).toFixed(1)} MB`;
}

export function formatMegapixels(pixels: number): string {
  return String(Math.ceil(pixels / 1_000_000));
}
