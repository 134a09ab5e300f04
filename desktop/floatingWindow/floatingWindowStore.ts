import { createStore } from 'zustand/vanilla';

/** The part of https://wicg.github.io/document-picture-in-picture/ that the app uses. */
interface DocumentPictureInPicture {
  requestWindow(size: { width: number; height: number }): Promise<Window>;
}

declare global {
  var documentPictureInPicture: DocumentPictureInPicture | undefined;
}

/** Fits six tiles, and the prompt about a forgotten timer under them. */
const INITIAL_SIZE = { width: 380, height: 420 };

/** Holds the window into which `FloatingWindow` renders, while it is open. */
export const floatingWindowStore = createStore<{ floatingWindow: Window | null }>(() => ({
  floatingWindow: null,
}));

/** The service worker does not serve the floating window, so this page fetches the font for it. */
async function copyFont({ style }: CSSFontFaceRule, target: Document): Promise<void> {
  const url = /url\("(.+?)"\)/.exec(style.getPropertyValue('src'))?.[1];
  if (!url) return;
  const family = style.getPropertyValue('font-family').replaceAll('"', '');
  target.fonts.add(new FontFace(family, await (await fetch(url)).arrayBuffer()));
}

/** Omits the style sheets in the body, which React renders in each window itself. */
async function copyStyles(target: Document): Promise<void> {
  const rules = [...document.head.querySelectorAll('style')].flatMap(({ sheet }) => [
    ...(sheet?.cssRules ?? []),
  ]);
  const styleElement = target.createElement('style');
  styleElement.textContent = rules
    .filter((rule) => !(rule instanceof CSSFontFaceRule))
    .map((rule) => rule.cssText)
    .join('\n');
  target.head.append(styleElement);
  const fontRules = rules.filter((rule) => rule instanceof CSSFontFaceRule);
  await Promise.all(fontRules.map((rule) => copyFont(rule, target)));
}

/** Must be called from a click or a key press. Resolves to `false` if the browser lacks the API. */
export async function openFloatingWindow(): Promise<boolean> {
  const floatingWindow = await globalThis.documentPictureInPicture?.requestWindow(INITIAL_SIZE);
  if (!floatingWindow) return false;
  floatingWindow.document.title = 'Afterbell';
  floatingWindow.document.documentElement.lang = document.documentElement.lang;
  floatingWindow.addEventListener('pagehide', () =>
    floatingWindowStore.setState({ floatingWindow: null }),
  );
  await copyStyles(floatingWindow.document);
  if (!floatingWindow.closed) floatingWindowStore.setState({ floatingWindow });
  return true;
}
