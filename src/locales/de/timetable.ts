import type { timetable as english } from '../en/timetable';

export const timetable: typeof english = {};
