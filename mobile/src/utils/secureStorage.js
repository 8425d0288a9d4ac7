import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const keychainStorage = {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) =>
        SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
};

// Browsers have no keychain. There AsyncStorage is localStorage, protected by the server's Content-Security-Policy.
export const secureStorage = Platform.OS === 'web' ? AsyncStorage : keychainStorage;
