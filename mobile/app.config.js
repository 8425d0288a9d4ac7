const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

const BRAND_COLOR = '#0E509E';
const PAGE_COLOR = '#F8FAFC';

/** The app is in English. By default Android mirrors its layout when the device's language is right-to-left. */
function withLeftToRightLayout(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        application.$['android:supportsRtl'] = 'false';
        return manifestConfig;
    });
}

// A function, because Expo first loads this module before .env, and Node then caches it.
module.exports = function createAppConfig() {
    const applicationId = process.env.APPLICATION_ID || 'app.countersign.mobile';
    return {
        name: 'Countersign',
        slug: 'countersign',
        description: 'Task assignment, execution and sign-off for a university',
        version,
        scheme: 'countersign',
        platforms: ['ios', 'android', 'web'],
        orientation: 'default',
        userInterfaceStyle: 'light',
        icon: './assets/icon.png',
        ios: {
            bundleIdentifier: applicationId,
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: applicationId,
            adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
            // The query cache holds task data, which must not reach a personal cloud backup.
            allowBackup: false,
            // Expo's template requests this for the development overlay only.
            blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
        },
        web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
        plugins: [
            withLeftToRightLayout,
            'expo-font',
            ['expo-secure-store', { faceIDPermission: false }],
            ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: PAGE_COLOR }],
            [
                'expo-image-picker',
                {
                    cameraPermission: 'Countersign uses the camera to photograph documents that you attach to a task.',
                    photosPermission: 'Countersign opens your photos so that you can attach them to a task.',
                    microphonePermission: false,
                },
            ],
            '@react-native-community/datetimepicker',
            [
                '@sentry/react-native/expo',
                {
                    url: process.env.SENTRY_URL,
                    organization: process.env.SENTRY_ORG,
                    project: process.env.SENTRY_PROJECT,
                },
            ],
        ],
        extra: {
            apiUrl: process.env.API_URL,
            sentryDsn: process.env.SENTRY_DSN,
            supportContact: {
                name: process.env.SUPPORT_NAME,
                email: process.env.SUPPORT_EMAIL,
                phone: process.env.SUPPORT_PHONE,
                url: process.env.SUPPORT_URL,
                hours: process.env.SUPPORT_HOURS,
            },
        },
    };
};
