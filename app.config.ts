import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to `app.json` the app links that open portal links of the configured server in the app. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Both platforms verify app links over HTTPS only.
  if (!apiUrl?.startsWith('https://')) {
    return config;
  }
  const { hostname } = new URL(apiUrl);
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: hostname, pathPrefix: '/portal/' }],
        },
      ],
    },
  };
}
