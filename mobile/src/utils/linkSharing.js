import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { showToast } from './feedback';

/** Many desktop browsers have no share sheet. */
export function canShareLink() {
    return Platform.OS !== 'web' || 'share' in navigator;
}

export async function shareLink(url) {
    try {
        // Android ignores `url`.
        await Share.share(Platform.OS === 'android' ? { message: url } : { url });
    } catch (error) {
        // Browsers reject with AbortError when the user closes the sheet.
        if (error.name !== 'AbortError') {
            showToast('The link could not be shared. Copy it instead.');
        }
    }
}

export async function copyLink(url) {
    const wasCopied = await Clipboard.setStringAsync(url);
    showToast(wasCopied ? 'Link copied' : 'The link could not be copied. Select it and copy it by hand.');
}
