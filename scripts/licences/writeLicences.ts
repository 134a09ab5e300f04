// Writes the data of the Licences screen from the exported phone and desktop bundles.
// With --check, it fails instead if the committed file is out of date.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Library } from './library';
import { listNativeLibraries } from './nativeLibraries';
import { listPackageDirectories, readPackageLibrary } from './packageLibraries';

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src', 'screens', 'licences', 'libraries.json');

function listLibraries(): Library[] {
  const packageDirectories = listPackageDirectories();
  const moduleDirectories = readdirSync(MODULES_DIRECTORY).map((name) =>
    path.join(MODULES_DIRECTORY, name),
  );
  const libraries = [
    ...packageDirectories.map(readPackageLibrary),
    ...listNativeLibraries([...packageDirectories, ...moduleDirectories]),
  ];
  const librariesByName = new Map(libraries.map((library) => [library.name, library]));
  return [...librariesByName.values()].sort((left, right) =>
    left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1,
  );
}

/** Joins hard-wrapped lines, except list items, and drops rules, so that the text fits a phone. */
function unwrapText(text: string): string {
  return text
    .replaceAll('\r', '')
    .replace(/^[ \t]*[-=*_]{4,}[ \t]*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .trim()
        .replace(/\s*\n\s*(?![\s*-])/g, ' ')
        .replace(/[ \t]+/g, ' '),
    )
    .join('\n\n')
    .trim();
}

/** Many libraries share a text, so each text is stored once. */
function serializeLibraries(libraries: readonly Library[]): string {
  const texts = [...new Set(libraries.map(({ text }) => unwrapText(text)))];
  const rows = libraries.map(({ text, ...fields }) => ({
    ...fields,
    textIndex: texts.indexOf(unwrapText(text)),
  }));
  return `${JSON.stringify({ libraries: rows, texts }, null, 2)}\n`;
}

const json = serializeLibraries(listLibraries());
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, json);
} else if (readFileSync(OUTPUT_PATH, 'utf8').replaceAll('\r\n', '\n') !== json) {
  throw new Error(`${OUTPUT_PATH} is out of date. Run "npm run licences".`);
}
