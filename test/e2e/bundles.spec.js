import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { DEMO_EMAIL_DOMAIN, DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { exportApp, getBuildDirectory } from './support/builds.js';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const BUILD_NAME = 'release';
const DEV_MARKERS = [DEMO_PASSWORD, DEMO_EMAIL_DOMAIN, 'pushRecord'];
const FONT_NAMES = ['Feather', 'Poppins-Bold', 'Poppins-Medium', 'Poppins-Regular', 'Poppins-SemiBold'];
// Source paths are relative to the workspace root.
const DEV_SOURCE_PATTERN = /^\/(dev|test|mobile\/test|node_modules\/expo-notifications)\//;

function readBundleFiles(buildName, platform, extension) {
    const directory = path.join(getBuildDirectory(buildName), '_expo/static/js', platform);
    const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
    return fileNames.map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

function readSourcePaths(platform) {
    return readBundleFiles(BUILD_NAME, platform, '.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

function findDevMarkers(buildName, platform) {
    const code = readBundleFiles(buildName, platform, '.js').join('\n');
    return DEV_MARKERS.filter((marker) => code.includes(marker));
}

function describeRelease(platform) {
    test.beforeAll(async () => {
        test.setTimeout(EXPORT_TIMEOUT_MS);
        await exportApp({
            appEntry: 'production',
            outputDirectory: getBuildDirectory(BUILD_NAME),
            cliArguments: ['--platform', platform, '--no-bytecode', '--source-maps'],
        });
    });

    test('contains no module from dev/', () => {
        const sources = readSourcePaths(platform);

        expect(sources).toContain('/mobile/App.js');
        expect(sources.filter((source) => DEV_SOURCE_PATTERN.test(source))).toEqual([]);
    });

    test('contains no demo login or push record', () => {
        expect(findDevMarkers(BUILD_NAME, platform)).toEqual([]);
    });

    test('contains only the fonts in use', () => {
        const fontPaths = readSourcePaths(platform).filter((source) => source.endsWith('.ttf'));

        expect(fontPaths.map((fontPath) => path.basename(fontPath, '.ttf')).sort()).toEqual(FONT_NAMES);
    });
}

test.describe('the web release', () => describeRelease('web'));
// A first export for a phone takes minutes, so these run in `npm run test:phones` instead of `npm test`.
test.describe('the Android release', { tag: '@phones' }, () => describeRelease('android'));
test.describe('the iOS release', { tag: '@phones' }, () => describeRelease('ios'));

test('the dev bundle contains every marker that the release tests search for', () => {
    expect(findDevMarkers('dev', 'web')).toEqual(DEV_MARKERS);
});
