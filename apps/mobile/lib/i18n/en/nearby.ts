export const nearby = {};
