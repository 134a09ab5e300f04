// Lets this file import the root config, which is TypeScript too.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import rootConfig from '../app.config';

const { name, slug, scheme, version } = rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  experiments: { reactCompiler: rootConfig.experiments?.reactCompiler },
  plugins: [['../plugins/withSyncUrlCheck', { url: process.env.EXPO_PUBLIC_SYNC_URL }]],
  platforms: ['web'],
  web: { favicon: '../assets/web/favicon.png' },
};

export default config;
