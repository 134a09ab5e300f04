const DEFAULT_FONT_SIZE_PX = 16;

/** Returns the browser's font size setting, where 1 is the default. The app's text sizes are in px. */
export function getTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
}
