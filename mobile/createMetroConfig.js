const { getDefaultConfig } = require('expo/metro-config');

// Paper bundles this optional 1.3 MB icon font whenever it resolves. The app gives Paper its Feather icons instead.
const MATERIAL_ICONS_PATTERN = /@expo[/\\]vector-icons[/\\]MaterialCommunityIcons\.js$/;

function createMetroConfig(projectRoot, { extra, version }) {
    const config = getDefaultConfig(projectRoot);
    // The web bundle inlines the app config. Without this key, Metro would reuse the previous build's settings.
    config.cacheVersion = JSON.stringify({ extra, version });
    config.resolver.blockList = [...config.resolver.blockList, MATERIAL_ICONS_PATTERN];
    return config;
}

module.exports = { createMetroConfig };
