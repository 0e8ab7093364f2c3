/** The approximate map's own colours. Its labels, pin and controls use the palette. */
export const mapColors = {
  light: { water: '#cfe4f5', land: '#f8f7f1', border: '#c9c7bd', grid: '#e6e4da' },
  dark: { water: '#0d1b2a', land: '#24262a', border: '#4a4d53', grid: '#33363b' },
} as const;
