const { withXcodeProject } = require('expo/config-plugins');

/**
 * Declares the languages of the `.lproj` directories in `app-intents/` and `targets/` to Xcode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ languages: string[] }>}
 */
module.exports = function withKnownRegions(config, { languages }) {
  return withXcodeProject(config, (modConfig) => {
    for (const language of languages) modConfig.modResults.addKnownRegion(language);
    return modConfig;
  });
};
