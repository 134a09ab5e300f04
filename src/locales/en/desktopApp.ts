export const desktopApp = {};
