import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Anything but an explicit development build is a release, which cannot reach the network.
const isDevelopment = process.env.APP_VARIANT === 'development';

const APP_ID = 'org.rocketstability.calculator' + (isDevelopment ? '.dev' : '');

const permissions = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

// Libraries ask for these in their own manifests. Blocking strips them from the merged one.
const NEVER_NEEDED = permissions(
  'RECORD_AUDIO',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
);
const ONLY_FOR_METRO = permissions('INTERNET', 'SYSTEM_ALERT_WINDOW');

// Android's cloud backup stops altogether above 25 MB, so photos travel only from phone to phone.
const RECORDS = '<include domain="database" path="."/>';
const FILES = '<include domain="file" path="photos"/><include domain="file" path="records"/>';
const BACKUP_RULES = {
  backup_rules: `<full-backup-content>${RECORDS}${FILES.replaceAll('/>', ' requireFlags="deviceToDeviceTransfer"/>')}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${RECORDS}</cloud-backup><device-transfer>${RECORDS}${FILES}</device-transfer></data-extraction-rules>`,
};

const withBackupRules: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
        'android:fullBackupContent': '@xml/backup_rules',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
      return mod;
    }),
    [
      'android',
      (mod) => {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        mkdirSync(folder, { recursive: true });
        for (const [name, rules] of Object.entries(BACKUP_RULES)) {
          writeFileSync(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
        }
        return mod;
      },
    ],
  );

// The default is 6 MB.
const withRoomyDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });

// expo-notifications adds this, but local reminders do not use it.
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const config: ExpoConfig = {
  name: 'Rocket Stability',
  slug: 'rocket-stability-calculator',
  version: '1.3.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  // Memoizes components, so that an edit redraws only what it changed.
  experiments: {
    reactCompiler: true,
    // Relative addresses let the web build be served from any folder.
    baseUrl: process.env.WEB_EXPORT ? '.' : undefined,
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Otherwise a new phone would get the photos without their rockets.
      RCTAsyncStorageExcludeFromBackup: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#6B2A72',
    },
    blockedPermissions: isDevelopment ? NEVER_NEEDED : [...NEVER_NEEDED, ...ONLY_FOR_METRO],
  },
  web: { name: 'Rocket Stability Calculator', lang: 'en' },
  plugins: [
    // Built with Xcode 27, an app with no scene manifest stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: '#6B2A72' }],
    ['expo-notifications', { icon: './assets/mark.png', color: '#6B2A72' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos for your build log. They stay on this device.',
        photosPermission:
          'The photos that you pick are copied into your build log. They stay on this device.',
        microphonePermission: false,
      },
    ],
  ],
};

export default withoutPushEntitlement(withRoomyDatabase(withBackupRules(config)));
