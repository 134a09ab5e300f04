import { decodePickedFile, type Files } from '../../src/services/files';

// Safari reads the object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Loads `html` into an invisible frame in which no script runs. */
function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  return new Promise((resolve) => {
    // A frame stays until the next print, because a browser may still read it after `print` returns.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    // During `load`, Chromium defers `print` until after the app's title has been restored.
    frame.addEventListener('load', () => setTimeout(() => resolve(frame), 0));
    document.body.append(frame);
  });
}

export const browserFiles: Files = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },

  /** Opens the print dialog, which offers "Save as PDF". */
  async sharePdf({ fileName, html, paperSize }) {
    const frame = await loadPrintFrame(`${html}<style>@page { size: ${paperSize} }</style>`);
    const frameWindow = frame.contentWindow;
    if (frameWindow === null) {
      throw new Error('The print frame was removed before it could be printed');
    }
    // The dialog proposes the top-level document's title as the file name.
    const appTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    frameWindow.print();
    document.title = appTitle;
  },

  async pickTextFile({ maxBytes }) {
    const file = await pickFile();
    if (file === undefined) {
      return { status: 'cancelled' };
    }
    if (file.size > maxBytes) {
      return { status: 'tooLarge', fileName: file.name };
    }
    let offset = 0;
    return decodePickedFile(file.name, async (length) => {
      const chunk = file.slice(offset, offset + length);
      offset += length;
      return new Uint8Array(await chunk.arrayBuffer());
    });
  },
};
