import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { decodePickedFile, type Files, type PickFileResult, type TextFile } from '../files';

const PAGE_SIZE_POINTS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

// Only iOS reads this option. Android takes its margins from the document's `@page` rule.
const PAGE_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

// From iOS 18.2, WebKit also reads the document's `@page` margin.
const IOS_PAGE_STYLE = '<style>@page { margin: auto }</style>';

const UNIFORM_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
};

function shareFile(file: File, mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

/** Deletes the previous export only now, because its recipient can read it after the sheet closes. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'export');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** Android would copy a string to the Java heap twice, which a large backup can exhaust. */
function writeText(file: File, text: string): Promise<void> {
  return file.write(new TextEncoder().encode(text));
}

async function readPickedFile(
  file: File,
  fileName: string,
  maxBytes: number,
): Promise<PickFileResult> {
  if (file.size > maxBytes) return { status: 'tooLarge', fileName };
  const handle = file.open(FileMode.ReadOnly);
  return decodePickedFile(fileName, (length) => handle.readBytes(length)).finally(() =>
    handle.close(),
  );
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

export async function saveTextFile({
  fileName,
  mimeType,
  text,
}: TextFile): Promise<'saved' | 'cancelled'> {
  const directory = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (!isPickerCancellation(error)) throw error;
  });
  if (!directory) return 'cancelled';
  // Android's document provider numbers the name if it is taken, so no file is overwritten.
  await writeText(directory.createFile(fileName, mimeType), text);
  return 'saved';
}

export const phoneFiles: Files = {
  // The share sheet of iOS always has "Save to Files".
  saveTextFile: Platform.OS === 'android' ? saveTextFile : undefined,

  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    file.create();
    await writeText(file, text);
    await shareFile(file, mimeType);
  },

  async sharePdf({ fileName, html, paperSize }) {
    const { uri } = await printToFileAsync({
      html: Platform.OS === 'ios' ? html + IOS_PAGE_STYLE : html,
      ...PAGE_SIZE_POINTS[paperSize],
      margins: PAGE_MARGIN_POINTS,
      // Android's WebView would otherwise apply the system's font scale and break the page layout.
      textZoom: 100,
    });
    // expo-print chooses a random file name, which the recipient would see.
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareFile(file, 'application/pdf');
  },

  async pickTextFile({ maxBytes }) {
    // No type filter: Android providers report inconsistent MIME types for .ics and .json files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return { status: 'cancelled' };
    }
    // The picker has copied the file to the cache.
    const copy = new File(asset.uri);
    return readPickedFile(copy, asset.name, maxBytes).finally(() => copy.delete());
  },
};
