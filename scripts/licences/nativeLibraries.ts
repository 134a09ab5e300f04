import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expo } from '../../package.json';
import { type Library, readStandardText } from './library';

const APACHE = 'Apache-2.0';
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const MAVEN_GROUP_PATTERN = /^\s*(?:api|implementation)[ (]+["']([\w.-]+):/gm;

interface NativeLibrary {
  name: string;
  /** An SPDX id, unless `text` is set. */
  licence: string;
  copyright?: string;
  text?: string;
  /** Prefixes of the Maven groups that this entry covers. */
  mavenGroups?: string[];
}

/** What CocoaPods and Gradle download, for React Native itself and for the packages. */
const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'Android Jetpack', licence: APACHE, mavenGroups: ['androidx'] },
  { name: 'AndroidSVG', licence: APACHE, mavenGroups: ['com.caverock'] },
  { name: 'Apache Commons', licence: APACHE, mavenGroups: ['commons-codec', 'commons-io'] },
  { name: 'BlurView', licence: APACHE, mavenGroups: ['com.github.Dimezis'] },
  { name: 'Boost', licence: 'BSL-1.0' },
  {
    name: 'Brotli',
    licence: 'MIT',
    copyright: 'Copyright (c) 2009, 2010, 2013-2016 by the Brotli Authors.',
    mavenGroups: ['org.brotli'],
  },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  {
    name: 'Expo for Android',
    licence: 'MIT',
    copyright: 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)',
    mavenGroups: ['io.github.expo'],
  },
  { name: 'fast_float', licence: APACHE },
  { name: 'fbjni, SoLoader', licence: APACHE },
  { name: 'Firebase Android SDK', licence: APACHE, mavenGroups: ['com.google.firebase'] },
  {
    name: 'fmt',
    licence: 'MIT',
    copyright: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', licence: APACHE },
  {
    name: 'Fresco',
    licence: 'MIT',
    copyright: META_COPYRIGHT,
    mavenGroups: ['com.facebook.fresco'],
  },
  {
    name: 'glog',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2008, Google Inc. All rights reserved.',
  },
  {
    name: 'Google Play libraries',
    licence: 'Android SDK License',
    text: 'Play Billing, Play services and the Install Referrer are licensed under https://developer.android.com/studio/terms',
    mavenGroups: ['com.android.billingclient', 'com.android.installreferrer'],
  },
  {
    name: 'Hermes, Yoga',
    licence: 'MIT',
    copyright: META_COPYRIGHT,
    mavenGroups: ['com.facebook.react'],
  },
  {
    name: 'Ionicons',
    licence: 'MIT',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  },
  { name: 'javax.inject, JSR 305', licence: APACHE },
  { name: 'Kotlin', licence: APACHE, mavenGroups: ['org.jetbrains'] },
  {
    name: 'libjpeg-turbo',
    licence: 'IJG',
    copyright: 'Based in part on the work of the Independent JPEG Group.',
  },
  { name: 'Material Components', licence: APACHE, mavenGroups: ['com.google.android.material'] },
  { name: 'OkHttp, Okio, zstd-kmp', licence: APACHE, mavenGroups: ['com.squareup'] },
  { name: 'Pika', licence: 'MIT', copyright: 'Copyright (c) 2026 Lukasz Kosmaty' },
  {
    name: 'ShortcutBadger',
    licence: APACHE,
    copyright: 'Copyright 2014 Leo Lin',
    mavenGroups: ['me.leolin'],
  },
  {
    name: 'SocketRocket',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  {
    name: 'Zstandard',
    licence: 'BSD-3-Clause',
    copyright: `${META_COPYRIGHT} All rights reserved.`,
  },
];

function listMavenGroups(directory: string): string[] {
  return ['build.gradle', 'build.gradle.kts']
    .map((fileName) => path.join(directory, 'android', fileName))
    .filter(existsSync)
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(MAVEN_GROUP_PATTERN)])
    .flatMap((match) => match[1] ?? []);
}

/** Throws if a package in `directories` declares a Maven dependency that the list lacks. */
export function listNativeLibraries(directories: readonly string[]): Library[] {
  const excludedNames = expo.autolinking.android.exclude;
  const knownGroups = NATIVE_LIBRARIES.flatMap(({ mavenGroups = [] }) => mavenGroups);
  const unknownGroups = directories
    .filter((directory) => !excludedNames.some((name) => directory.endsWith(path.normalize(name))))
    .flatMap(listMavenGroups)
    .filter((group) => !knownGroups.some((prefix) => group.startsWith(prefix)));
  if (unknownGroups.length > 0) {
    throw new Error(`NATIVE_LIBRARIES lacks the Maven groups ${unknownGroups.join(', ')}`);
  }
  return NATIVE_LIBRARIES.map(({ name, licence, copyright = null, text }) => ({
    name,
    licence,
    copyright,
    text: text ?? readStandardText(licence),
  }));
}
