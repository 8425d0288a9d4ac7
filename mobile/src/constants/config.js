import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra = {}, version } = Constants.expoConfig ?? {};

export const APP_VERSION = version;
export const SENTRY_DSN = extra.sentryDsn;

/** `{ name, email, phone, url, hours }`; every field is optional. */
export const SUPPORT_CONTACT = extra.supportContact ?? {};

export function getApiUrl() {
    if (extra.apiUrl) {
        return extra.apiUrl.replace(/\/$/, '');
    }
    if (Platform.OS === 'web') {
        return `${window.location.origin}/api`;
    }
    throw new Error('API_URL was not set at build time. Android and iOS builds require it.');
}
