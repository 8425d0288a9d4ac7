import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { DEMO_EMAIL_DOMAIN, DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { exportApp, getBuildDirectory } from './support/builds.js';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const RELEASE_BUILD = 'release';
const DEV_MARKERS = [DEMO_PASSWORD, DEMO_EMAIL_DOMAIN, 'pushRecord'];
// Source paths are relative to the workspace root.
const DEV_SOURCE_PATTERN = /^\/(dev|test|mobile\/test|node_modules\/expo-notifications)\//;

function readBundleFiles(buildName, platform, extension) {
    const directory = path.join(getBuildDirectory(buildName), '_expo/static/js', platform);
    const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
    return fileNames.map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

function findDevMarkers(buildName, platform) {
    const code = readBundleFiles(buildName, platform, '.js').join('\n');
    return DEV_MARKERS.filter((marker) => code.includes(marker));
}

test.beforeAll(async () => {
    test.setTimeout(EXPORT_TIMEOUT_MS);
    await exportApp({
        appEntry: 'production',
        outputDirectory: getBuildDirectory(RELEASE_BUILD),
        cliArguments: ['--platform', 'all', '--no-bytecode', '--source-maps'],
    });
});

test('the dev bundle contains every marker that the other tests search for', () => {
    expect(findDevMarkers('dev', 'web')).toEqual(DEV_MARKERS);
});

for (const platform of ['web', 'android', 'ios']) {
    test(`the ${platform} release contains no module from dev/`, () => {
        const sources = readBundleFiles(RELEASE_BUILD, platform, '.map').flatMap((map) => JSON.parse(map).sources);

        expect(sources).toContain('/mobile/App.js');
        expect(sources.filter((source) => DEV_SOURCE_PATTERN.test(source))).toEqual([]);
    });

    test(`the ${platform} release contains no demo login or push record`, () => {
        expect(findDevMarkers(RELEASE_BUILD, platform)).toEqual([]);
    });
}

test('the release contains only the fonts in use', () => {
    const filePaths = readdirSync(getBuildDirectory(RELEASE_BUILD), { recursive: true });
    const fontPaths = filePaths.filter((filePath) => filePath.endsWith('.ttf'));
    const fontNames = fontPaths.map((fontPath) => path.basename(fontPath).split('.')[0]);

    expect(fontNames.sort()).toEqual([
        'Feather',
        'Poppins-Bold',
        'Poppins-Medium',
        'Poppins-Regular',
        'Poppins-SemiBold',
    ]);
});
