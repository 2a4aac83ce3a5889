const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
  XML
} = require('expo/config-plugins');
const { version } = require('./package.json');

const APP_ID = process.env.APP_ID || 'app.colourcompanion';
const GOOGLE_IOS_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const androidPermission = (name) => `android.permission.${name}`;

/** Added by Expo's template or by a library, and never used. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT'
];

/** The last Android API level that needs each of these. */
const LEGACY_PERMISSIONS = {
  BLUETOOTH: 30,
  BLUETOOTH_ADMIN: 30,
  WRITE_EXTERNAL_STORAGE: 28 // expo-image-picker's camera demands it up to Android 9.
};

const withLegacyPermissionsCapped = (config) =>
  withAndroidManifest(config, (mod) => {
    const declared = mod.modResults.manifest['uses-permission'];
    for (const [name, lastApi] of Object.entries(LEGACY_PERMISSIONS)) {
      const entry = declared.find(({ $ }) => $['android:name'] === androidPermission(name));
      entry.$['android:maxSdkVersion'] = String(lastApi);
      entry.$['tools:replace'] = 'android:maxSdkVersion';
    }
    return mod;
  });

const withLightAndroidTheme = (config) =>
  withAndroidStyles(config, (mod) => {
    const styleNamed = (name) => mod.modResults.resources.style.find(({ $ }) => $.name === name);
    // A dark surround shifts how a swatch looks, so the system's dialogs stay light too.
    styleNamed('AppTheme').$.parent = 'Theme.AppCompat.Light.NoActionBar';
    // The template's launch screen is a placeholder grid.
    styleNamed('Theme.App.SplashScreen').item = [
      { $: { name: 'android:windowBackground' }, _: '@android:color/white' }
    ];
    return mod;
  });

const inFiles = (folder) => ({ $: { domain: 'file', path: folder } });
// Whatever is not listed stays behind. That takes in the secure store's tokens, whose key never
// leaves the phone.
const BACKED_UP = { include: [inFiles('SQLite'), inFiles('photos')] };

/** By the manifest attribute that names them: the rules up to Android 11, and those from 12. */
const BACKUP_RULES = {
  fullBackupContent: ['backup_rules', { 'full-backup-content': BACKED_UP }],
  dataExtractionRules: [
    'data_extraction_rules',
    { 'data-extraction-rules': { 'cloud-backup': BACKED_UP, 'device-transfer': BACKED_UP } }
  ]
};

const withBackupRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.values(BACKUP_RULES)) {
        await XML.writeXMLAsync({ path: path.join(folder, `${name}.xml`), xml });
      }
      return mod;
    }
  ]);

const withRecordsBackedUp = (config) =>
  withAndroidManifest(withBackupRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(BACKUP_RULES)) {
      application.$[`android:${attribute}`] = `@xml/${name}`;
    }
    return mod;
  });

// Google's iOS sign-in returns to the client id with its parts reversed.
const googleSignIn = GOOGLE_IOS_CLIENT_ID && [
  '@react-native-google-signin/google-signin',
  { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') }
];

module.exports = {
  name: 'Colour Companion',
  slug: 'colour-companion',
  scheme: 'colour-companion',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, usesAppleSignIn: true, userInterfaceStyle: 'light' },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#f1544d'
    },
    blockedPermissions: UNUSED_PERMISSIONS.map(androidPermission)
  },
  web: {
    name: 'Colour Measurement Companion',
    bundler: 'metro',
    output: 'single',
    favicon: './assets/favicon.png'
  },
  plugins: [
    withLegacyPermissionsCapped,
    withLightAndroidTheme,
    withRecordsBackedUp,
    // Without a scene manifest, an app built with Xcode 27 dies at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-sqlite',
    'expo-font',
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes a photo of a sample, to keep with its scan or color.',
        photosPermission: 'A photo that you choose is kept with a scan or a saved color.',
        microphonePermission: false
      }
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Bluetooth finds your spectrophotometer and receives its scans.'
      }
    ],
    googleSignIn
  ].filter(Boolean)
};
