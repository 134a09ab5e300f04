import type { absences as english } from '../en/absences';

export const absences: typeof english = {};
