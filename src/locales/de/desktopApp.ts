import type { desktopApp as english } from '../en/desktopApp';

export const desktopApp: typeof english = {};
