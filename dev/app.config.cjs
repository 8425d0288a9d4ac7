const path = require('node:path');

const createAppConfig = require('@countersign/mobile/app.config.js');

// Expo resolves asset paths against this directory.
function resolveMobileAsset(assetPath) {
    return path.posix.join('../mobile', assetPath);
}

function resolvePluginAssets(plugin) {
    const [name, options] = [plugin].flat();
    return options?.image ? [name, { ...options, image: resolveMobileAsset(options.image) }] : plugin;
}

const mobileConfig = createAppConfig();
const { android, ios, web } = mobileConfig;

module.exports = {
    ...mobileConfig,
    icon: resolveMobileAsset(mobileConfig.icon),
    ios: { ...ios, bundleIdentifier: `${ios.bundleIdentifier}.dev` },
    android: {
        ...android,
        package: `${android.package}.dev`,
        adaptiveIcon: {
            ...android.adaptiveIcon,
            foregroundImage: resolveMobileAsset(android.adaptiveIcon.foregroundImage),
        },
    },
    web: { ...web, favicon: resolveMobileAsset(web.favicon) },
    plugins: [...mobileConfig.plugins.map(resolvePluginAssets), 'expo-notifications'],
    extra: {
        ...mobileConfig.extra,
        supportContact: {
            name: 'IT Service Desk',
            email: 'servicedesk@university.example',
            phone: '+44 20 7946 0123',
            url: 'https://help.university.example',
            hours: 'Monday to Friday, 08:00 to 18:00',
        },
    },
};
