// Two settings make a build a team's own: see docs/phone-build.md.
const appId = process.env.APP_ID ?? 'com.example.businessday'
const server = process.env.EXPO_PUBLIC_API_URL
  ? new URL(process.env.EXPO_PUBLIC_API_URL)
  : undefined

const brand = '#6E2440'
const cameraPermission =
  'Business Day uses the camera to scan booking codes and to photograph issues.'

module.exports = {
  name: 'Business Day',
  slug: 'business-day',
  scheme: 'businessday',
  version: require('../../package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    // Passkeys belong to the server's domain.
    associatedDomains:
      server?.protocol === 'https:' ? [`webcredentials:${server.hostname}`] : undefined,
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: brand },
    // A backup would carry saved rosters off the phone.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission:
          'Business Day uses the photos you choose for issues, activities and your logo.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true },
}
