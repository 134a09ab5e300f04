import type { holidays as english } from '../en/holidays';

export const holidays: typeof english = {};
