const { CodeGenerator, withDangerousMod } = require('expo/config-plugins');
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const KEEP_RULES = `-keep class * extends androidx.room.RoomDatabase { <init>(); }
-keep class androidx.work.** { <init>(...); }`;

/**
 * WorkManager 2.8, which react-native-android-widget brings, creates its database and input mergers
 * by reflection. Without these rules R8 removes the constructors, and a release crashes at launch.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWorkManagerKeepRules(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rulesPath = path.join(platformProjectRoot, 'app', 'proguard-rules.pro');
      const { contents } = CodeGenerator.mergeContents({
        src: await readFile(rulesPath, 'utf8'),
        newSrc: KEEP_RULES,
        tag: 'afterbell-work-manager',
        anchor: /Add any project specific keep options here/,
        offset: 1,
        comment: '#',
      });
      await writeFile(rulesPath, contents);
      return modConfig;
    },
  ]);
};
