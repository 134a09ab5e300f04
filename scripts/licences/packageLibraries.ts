import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { listBundleSources, PHONE_PLATFORMS } from '../bundleSources';
import { type Library, readStandardText } from './library';

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
const DESKTOP_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'desktop', 'dist');
const PACKAGE_DIRECTORY_PATTERN = /\/node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const COPYRIGHT_PATTERN = /^\W*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

/** No source map lists these: native parts of Expo, and the service worker's runtime. */
const UNMAPPED_PACKAGES = [
  'expo-modules-jsi',
  'workbox-core',
  'workbox-precaching',
  'workbox-routing',
  'workbox-strategies',
];

/** Returns the directory of each package that a bundle contains or a native build links. */
export function listPackageDirectories(): string[] {
  const bundledDirectories = [
    ...PHONE_PLATFORMS.flatMap((platform) => listBundleSources(platform)),
    ...listBundleSources('web', DESKTOP_EXPORT_DIRECTORY),
  ].flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
  const namedDirectories = [...Object.keys(dependencies), ...UNMAPPED_PACKAGES].map(
    (name) => `/node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...namedDirectories])]
    .sort()
    .map((directory) => path.join(ROOT_DIRECTORY, directory));
}

/** A package without a licence file gets the standard text of its licence, the first of a choice. */
export function readPackageLibrary(directory: string): Library {
  const manifestPath = path.join(directory, 'package.json');
  const { name, license }: { name: string; license?: unknown } = JSON.parse(
    readFileSync(manifestPath, 'utf8'),
  );
  if (typeof license !== 'string') throw new Error(`${manifestPath} has no "license" string`);
  const fileText = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
  return {
    name,
    licence: license,
    copyright: COPYRIGHT_PATTERN.exec(fileText)?.[1]?.trim() ?? null,
    text: fileText || readStandardText(license.replace(/^\((\S+) OR .*/, '$1')),
  };
}
