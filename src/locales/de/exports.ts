import type { exports as english } from '../en/exports';

export const exports: typeof english = {};
