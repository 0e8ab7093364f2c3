import type { walks as english } from '../en/walks';

export const walks: typeof english = {};
