import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderScreen';
import { ApiError } from '../../api/ApiError';
import { openRemoteFile } from '../../api/files';
import { AttachmentRow } from './AttachmentRow';

jest.mock('../../api/files', () => ({ openRemoteFile: jest.fn() }));
jest.mock('../../hooks/useImageSource', () => ({ useImageSource: (url) => ({ source: url && { uri: url } }) }));

async function pressAttachment(fileName, mimeType) {
    const attachment = { id: '1', kind: 'result', sizeBytes: 2048, fileName, mimeType };
    await renderWithProviders(<AttachmentRow attachment={attachment} />);
    fireEvent.press(screen.getByLabelText(`Open ${fileName}`));
}

test('an image opens in the viewer at the large size', async () => {
    await pressAttachment('cover.png', 'image/png');

    const viewer = await screen.findByLabelText('cover.png');
    const image = await within(viewer).findByLabelText('Preview of cover.png');
    expect(image).toHaveProp('source', { uri: '/attachments/1/thumbnail?size=large' });
});

test("a document reaches the device's viewer with the extension of its content", async () => {
    await pressAttachment('Scan', 'application/pdf');

    const expectedOptions = { fileName: 'Scan.pdf', mimeType: 'application/pdf' };
    await waitFor(() => expect(openRemoteFile).toHaveBeenCalledWith('/attachments/1/content', expectedOptions));
});

test('a failed download offers Retry', async () => {
    openRemoteFile.mockRejectedValueOnce(new ApiError({ code: 'timeout' }));

    await pressAttachment('report.pdf', 'application/pdf');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
});
