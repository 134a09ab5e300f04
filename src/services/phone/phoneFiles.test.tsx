import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneFiles, saveTextFile } from './phoneFiles';

// jest-expo provides an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function createCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(text);
  return file.uri;
}

async function readSharedFile() {
  const file = new File(shareAsync.mock.lastCall[0]);
  return { fileName: file.name, text: await file.text() };
}

async function mockPickedFile(text) {
  const uri = await createCacheFile('copy', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'holidays.ics' }] });
}

it('replaces an earlier export of the same name', async () => {
  await phoneFiles.shareTextFile({
    fileName: 'hours.csv',
    mimeType: 'text/csv',
    text: 'a longer text',
  });

  await phoneFiles.shareTextFile({ fileName: 'hours.csv', mimeType: 'text/csv', text: 'date' });

  expect(await readSharedFile()).toEqual({ fileName: 'hours.csv', text: 'date' });
});

it('deletes the previous export from the cache', async () => {
  await phoneFiles.shareTextFile({ fileName: 'january.csv', mimeType: 'text/csv', text: 'date' });
  const previousFile = new File(shareAsync.mock.lastCall[0]);

  await phoneFiles.shareTextFile({ fileName: 'february.csv', mimeType: 'text/csv', text: 'date' });

  expect(previousFile.exists).toBe(false);
});

it('shares a PDF under the requested file name', async () => {
  printToFileAsync.mockResolvedValue({ uri: await createCacheFile('5f3a.pdf', '%PDF') });

  await phoneFiles.sharePdf({ fileName: 'hours.pdf', html: '<p>7:05</p>', paperSize: 'a4' });

  expect(await readSharedFile()).toEqual({ fileName: 'hours.pdf', text: '%PDF' });
});

it.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])(
  'prints %s at %d by %d points, with one set of margins and unscaled text',
  async (paperSize, width, height) => {
    printToFileAsync.mockResolvedValue({ uri: await createCacheFile('5f3a.pdf', '%PDF') });

    await phoneFiles.sharePdf({ fileName: 'hours.pdf', html: '<p>7:05</p>', paperSize });

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: Platform.select({
        ios: '<p>7:05</p><style>@page { margin: auto }</style>',
        android: '<p>7:05</p>',
      }),
      width,
      height,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
    });
  },
);

it('reads a picked file of exactly maxBytes', async () => {
  await mockPickedFile('BEGIN');

  const result = await phoneFiles.pickTextFile({ maxBytes: 5 });

  expect(result).toEqual({ status: 'picked', fileName: 'holidays.ics', text: 'BEGIN' });
});

it("deletes the picker's copy of a file", async () => {
  await mockPickedFile('BEGIN');

  await phoneFiles.pickTextFile({ maxBytes: 5 });

  expect(new File(Paths.cache, 'copy').exists).toBe(false);
});

it('returns tooLarge for a picked file larger than maxBytes', async () => {
  await mockPickedFile('BEGIN');

  expect(await phoneFiles.pickTextFile({ maxBytes: 4 })).toEqual({
    status: 'tooLarge',
    fileName: 'holidays.ics',
  });
});

it('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFiles.pickTextFile({ maxBytes: 5 })).toEqual({ status: 'cancelled' });
});

it('removes the byte-order mark of a picked file', async () => {
  await mockPickedFile(Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xbc));

  expect(await phoneFiles.pickTextFile({ maxBytes: 5 })).toMatchObject({ text: 'ü' });
});

it.each([
  ['Windows-1252', [0x50, 0x72, 0xfc, 0x66]],
  ['UTF-16', [0xff, 0xfe, 0x50, 0x00]],
])('returns notUtf8 for a picked file in %s', async (_encoding, bytes) => {
  await mockPickedFile(Uint8Array.from(bytes));

  const result = await phoneFiles.pickTextFile({ maxBytes: 5 });

  expect(result).toEqual({ status: 'notUtf8', fileName: 'holidays.ics' });
});

it('saves to a directory on Android only', () => {
  expect(phoneFiles.saveTextFile !== undefined).toBe(Platform.OS === 'android');
});

describe('saveTextFile', () => {
  const file = { fileName: 'backup.json', mimeType: 'application/json', text: '{}' };

  it('writes to the picked directory', async () => {
    const directory = new Directory(Paths.cache, 'picked');
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    expect(await saveTextFile(file)).toBe('saved');
    expect(await new File(directory, 'backup.json').text()).toBe('{}');
  });

  it('reports a cancelled picker', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await saveTextFile(file)).toBe('cancelled');
  });

  it('rejects for another error of the picker', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

    await expect(saveTextFile(file)).rejects.toThrow('No activity');
  });
});
