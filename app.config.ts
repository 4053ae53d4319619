import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withEntitlementsPlist,
} from 'expo/config-plugins';

/** `primary` of each palette in `constants/palette.ts`. */
const ACCENT_COLORS = { light: '#047857', dark: '#10B981' };
const ACCENT_ATTRIBUTE = 'colorAccent';

/** Completes `app.json` with what static JSON cannot express. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return withoutPushEntitlement(withAndroidAccentColor(withPortalLinks(config as ExpoConfig)));
}

/** Declares the app links that open portal links of the configured server in the app. */
function withPortalLinks(config: ExpoConfig): ExpoConfig {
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

/** expo-notifications requests remote push on iOS, but the app sends only local reminders. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Android draws its date and time dialogs, the caret and text selection in teal by default. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const withLightColor = withAndroidColors(config, assignAccentColor(ACCENT_COLORS.light));
  const withColors = withAndroidColorsNight(withLightColor, assignAccentColor(ACCENT_COLORS.dark));
  return withAndroidStyles(withColors, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: ACCENT_ATTRIBUTE,
      value: `@color/${ACCENT_ATTRIBUTE}`,
    }),
  }));
}

function assignAccentColor(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: ACCENT_ATTRIBUTE,
      value,
    }),
  });
}
