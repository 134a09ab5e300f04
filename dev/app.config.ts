// Expo compiles only this file. The hook lets it import another TypeScript file.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import rootConfig from '../app.config';

/** The root config's asset and plugin paths start with `./`, and this project root is one level down. */
const config: ExpoConfig = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./', '"../'));

export default config;
