// Writes the library list of the Licences screen from the exported phone bundles.
// With --check, it fails instead if the committed list is out of date.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { listBundleSources, PHONE_PLATFORMS } from './bundleSources';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src', 'screens', 'licences', 'libraries.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^\W*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

interface Library {
  name: string;
  licence: string;
  copyright: string | null;
}

function readCopyright(packageDirectory: string): string | null {
  const fileName = readdirSync(packageDirectory)
    .sort()
    .find((name) => /^licen[cs]e/i.test(name));
  if (!fileName) return null;
  const text = readFileSync(path.join(packageDirectory, fileName), 'utf8');
  return COPYRIGHT_PATTERN.exec(text)?.[1]?.trim() ?? null;
}

function readLibrary(packageDirectory: string): Library {
  const manifestPath = path.join(packageDirectory, 'package.json');
  const { name, license }: { name: string; license?: unknown } = JSON.parse(
    readFileSync(manifestPath, 'utf8'),
  );
  if (typeof license !== 'string') throw new Error(`${manifestPath} has no "license" string`);
  return { name, licence: license, copyright: readCopyright(packageDirectory) };
}

/** The direct dependencies add the packages that are native only or used by the desktop app. */
function listLibraries(): Library[] {
  const bundledDirectories = PHONE_PLATFORMS.flatMap((platform) =>
    listBundleSources(platform),
  ).flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
  const directDirectories = Object.keys(dependencies).map((name) => `/node_modules/${name}`);
  const libraries = [...new Set([...bundledDirectories, ...directDirectories])]
    .sort()
    .map((directory) => readLibrary(path.join(ROOT_DIRECTORY, directory)));
  const librariesByName = new Map(libraries.map((library) => [library.name, library]));
  return [...librariesByName.values()].sort((left, right) => (left.name < right.name ? -1 : 1));
}

const json = `${JSON.stringify(listLibraries(), null, 2)}\n`;
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, json);
} else if (readFileSync(OUTPUT_PATH, 'utf8').replaceAll('\r\n', '\n') !== json) {
  throw new Error(`${OUTPUT_PATH} is out of date. Run "npm run licences".`);
}
