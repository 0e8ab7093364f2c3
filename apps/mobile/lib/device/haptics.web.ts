/** A browser can only buzz, which is too much for a changed choice. */
export function tick(): void {}
