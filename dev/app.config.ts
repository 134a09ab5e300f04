// Expo compiles only this file. The hook lets it import another TypeScript file.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import rootConfig, { SURFACE_PLUGINS, SYNC_URL_PLUGIN } from '../app.config';

// Native projects are generated from the repository root, which holds the surfaces' Swift sources.
const scriptConfig: ExpoConfig = {
  ...rootConfig,
  experiments: { ...rootConfig.experiments, inlineModules: undefined },
  // A phone reaches a development sync server over plain HTTP.
  plugins: rootConfig.plugins?.filter(
    (plugin) => !SURFACE_PLUGINS.includes(plugin) && plugin !== SYNC_URL_PLUGIN,
  ),
};

/** The root config's asset and plugin paths start with `./`, and this project is in `dev/`. */
const config: ExpoConfig = JSON.parse(JSON.stringify(scriptConfig).replaceAll('"./', '"../'));

export default config;
