const path = require('node:path');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A device zone that differs from the test organization's zone, so that mixing them up fails a test.
process.env.TZ = 'UTC';

// Name prefixes of packages that publish untranspiled code.
const UNTRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@sentry/react-native',
    '@shopify/flash-list',
    '@gorhom',
    '@formatjs',
    'uuid',
    'victory',
];

function createProject(platform, preset) {
    const babelOptions = {
        configFile: path.join(__dirname, 'babel.config.js'),
        // Jest runs CommonJS, where import() is not available.
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
    };
    const { watchPlugins, ...projectOptions } = preset;
    return {
        ...projectOptions,
        displayName: platform,
        rootDir: __dirname,
        roots: ['<rootDir>', '<rootDir>/../dev'],
        testMatch: [path.join(__dirname, '**/*.test.{js,jsx}'), path.join(__dirname, '../dev/app/**/*.test.{js,jsx}')],
        transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
        transformIgnorePatterns: [
            `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
        setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    };
}

module.exports = {
    projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
    // The first test of a run also waits for Babel to transform React Native's lazily required modules.
    testTimeout: 120_000,
};
