import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { confirmAction } from './feedback';
import { pickDocuments, pickPhotos, takePhoto } from './filePicker';

jest.mock('./feedback', () => ({ confirmAction: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
    File: class {
        constructor(uri) {
            this.size = uri.endsWith('converted.jpg') ? 3000 : 1000;
        }
    },
}));

const HEIC_ASSET = { uri: 'file:///cache/1.heic', fileName: 'IMG_0042.HEIC', mimeType: 'image/heic' };
const CONVERTED_IMAGE = { saveAsync: async () => ({ uri: 'file:///cache/converted.jpg' }), release() {} };

function mockConversion(renderAsync) {
    ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });
}

beforeEach(() => jest.clearAllMocks());

test('a cancelled picker gives no files', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocuments(10)).toEqual([]);
});

test('the size is read from the file and not taken from the picker', async () => {
    const asset = { uri: 'file:///cache/1.png', fileName: 'plan.png', mimeType: 'image/png', fileSize: 5 };
    launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

    expect(await pickPhotos(10)).toMatchObject([{ fileName: 'plan.png', sizeBytes: 1000 }]);
});

test('a document of unknown type gets the part type that Android requires', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1', name: 'Scan' }] });

    const [file] = await pickDocuments(10);

    expect(file.formPart).toEqual({ uri: 'file:///cache/1', name: 'Scan', type: 'application/octet-stream' });
});

describe('HEIC', () => {
    test('a photo is converted to JPEG', async () => {
        launchImageLibraryAsync.mockResolvedValue({ assets: [HEIC_ASSET] });
        mockConversion(async () => CONVERTED_IMAGE);

        expect(await pickPhotos(10)).toEqual([
            {
                fileName: 'IMG_0042.jpg',
                mimeType: 'image/jpeg',
                sizeBytes: 3000,
                formPart: { uri: 'file:///cache/converted.jpg', name: 'IMG_0042.jpg', type: 'image/jpeg' },
            },
        ]);
    });

    test('a document is recognized by its extension alone', async () => {
        getDocumentAsync.mockResolvedValue({ assets: [{ uri: HEIC_ASSET.uri, name: 'Receipt.heic' }] });
        mockConversion(async () => CONVERTED_IMAGE);

        expect(await pickDocuments(10)).toMatchObject([{ fileName: 'Receipt.jpg' }]);
    });

    test('the original is kept if the device cannot decode it', async () => {
        launchImageLibraryAsync.mockResolvedValue({ assets: [HEIC_ASSET] });
        mockConversion(() => Promise.reject(new Error('No decoder for image/heic')));

        expect(await pickPhotos(10)).toMatchObject([{ fileName: 'IMG_0042.HEIC', formPart: { uri: HEIC_ASSET.uri } }]);
    });
});

describe('the camera', () => {
    test('a photo is named after the time at which it was taken', async () => {
        requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
        launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1.jpg', fileName: null }] });

        const [file] = await takePhoto();

        expect(file.fileName).toMatch(/^Photo \d{4}-\d\d-\d\d \d\d\.\d\d\.\d\d\.jpg$/);
    });

    test('stays closed if permission is denied', async () => {
        requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

        expect(await takePhoto()).toEqual([]);
        expect(launchCameraAsync).not.toHaveBeenCalled();
    });

    test('leads to Settings once the system no longer asks for permission', async () => {
        requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
        confirmAction.mockResolvedValue(true);

        await takePhoto();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});
