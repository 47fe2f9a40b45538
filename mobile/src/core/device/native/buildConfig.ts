import Config from 'react-native-config';

const DEBUG_SERVER_URL = 'http://localhost:3000';

export interface BuildConfig {
  isDebug: boolean;
  serverUrl: string;
  mapboxAccessToken: string | undefined;
  sentryDsn: string | undefined;
}

function readSetting(name: string): string | undefined {
  return Config[name]?.trim() || undefined;
}

export function readBuildConfig({isDebug}: {isDebug: boolean}): BuildConfig {
  const serverUrl = readSetting('SERVER_URL') ?? DEBUG_SERVER_URL;
  if (!isDebug && !serverUrl.startsWith('https://')) {
    throw new Error('SERVER_URL must start with https:// in a release build');
  }
  return {
    isDebug,
    serverUrl: serverUrl.replace(/\/+$/, ''),
    mapboxAccessToken: readSetting('MAPBOX_ACCESS_TOKEN'),
    sentryDsn: readSetting('SENTRY_DSN'),
  };
}
