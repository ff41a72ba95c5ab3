import type { swap as english } from '../en/swap';

export const swap: typeof english = {};
