export const GROWING_INPUT = { multiline: true, rows: 1, style: { fieldSizing: 'content' } };
