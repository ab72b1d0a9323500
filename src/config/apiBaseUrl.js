import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 5000;

function getMetroHost() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(scriptURL)?.[1];
}

/** The API's address. A development build without the setting uses the machine that runs Metro. */
export function getApiBaseUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const metroHost = __DEV__ && getMetroHost();
  if (!metroHost) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be set when the app is built, got no value',
    );
  }
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
