import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openFile, sanitizeFileName } from './deviceFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'cache' },
    File: class {
        uri = 'file:///cache/report.pdf';
        contentUri = 'content://cache/report.pdf';
        create() {}
        write() {}
    },
}));

const FILE = { bytes: new Uint8Array([1]), fileName: 'report.pdf', mimeType: 'application/pdf' };

describe('sanitizeFileName', () => {
    test('keeps any script, spaces and capitals', () => {
        expect(sanitizeFileName('Отчёт № 3 Final.PDF')).toBe('Отчёт № 3 Final.PDF');
    });

    test('removes path segments', () => {
        expect(sanitizeFileName('../a\\b.pdf')).toBe('__a_b.pdf');
    });

    test('shortens a long name to 255 bytes and keeps the extension', () => {
        const fileName = sanitizeFileName(`${'𠮷'.repeat(200)}.docx`);
        expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
        expect(fileName).toMatch(/\.docx$/);
    });
});

describe('openFile', () => {
    afterEach(() => {
        jest.restoreAllMocks();
        jest.clearAllMocks();
    });

    test('opens the share sheet on iOS', async () => {
        jest.replaceProperty(Platform, 'OS', 'ios');
        await openFile(FILE);
        expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', expect.anything());
    });

    test('starts a viewer with a content URI on Android', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        await openFile(FILE);
        expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
            data: 'content://cache/report.pdf',
            type: 'application/pdf',
            flags: 1,
        });
    });

    test('falls back to the share sheet if Android has no viewer', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
        await openFile(FILE);
        expect(shareAsync).toHaveBeenCalledTimes(1);
    });
});
