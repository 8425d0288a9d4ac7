import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    BottomSheetFlatList: require('./TestList').TestList,
}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ getRandomBytes: (byteCount) => require('node:crypto').randomBytes(byteCount) }));
jest.mock('expo-secure-store', () => {
    const values = new Map();
    return {
        getItemAsync: async (key) => values.get(key) ?? null,
        setItemAsync: async (key, value) => values.set(key, value),
        deleteItemAsync: async (key) => values.delete(key),
    };
});

// FlashList renders no rows until it has measured itself. Its own jestSetup.js (2.0.2) mocks the same functions, but
// also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// FlashList sets state in an animation frame after its first rows have rendered, which would be outside act().
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks'),
    useUnmountAwareAnimationFrame: () => ({ requestAnimationFrame: (callback) => callback() }),
}));

jest.mock('expo-constants', () => {
    const constants = jest.requireActual('expo-constants');
    const extra = {
        apiUrl: 'https://countersign.invalid/api',
        supportContact: { name: 'IT Service Desk', email: 'help@example.edu', phone: '+1 555 0100' },
    };
    return {
        ...constants,
        __esModule: true,
        default: { ...constants.default, expoConfig: { version: '1.0.0', extra } },
    };
});

// @react-navigation/stack probes for the deprecated InteractionManager on import, which logs in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
    const { default: warnOnce } = jest.requireActual('react-native/Libraries/Utilities/warnOnce');
    return {
        __esModule: true,
        default: (key, message) => key !== 'interaction-manager-deprecated' && warnOnce(key, message),
    };
});

// The timeout of a request that a test leaves unanswered would otherwise fire during a later test file.
const mockWatchdogs = [];
jest.mock('../src/utils/watchdog', () => ({
    createWatchdog(timeoutMs, parentSignal) {
        const watchdog = jest.requireActual('../src/utils/watchdog').createWatchdog(timeoutMs, parentSignal);
        mockWatchdogs.push(watchdog);
        return watchdog;
    },
}));
afterEach(() => mockWatchdogs.splice(0).forEach((watchdog) => watchdog.stop()));

// Updates during findBy and waitFor need no act(), but React can render them after the wait has ended. Each task keeps
// the environment in which it was scheduled, so an update outside both act() and a wait still warns.
jest.mock('scheduler', () => {
    const scheduler = jest.requireActual('scheduler');

    function bindActEnvironment(task) {
        const scheduledEnvironment = global.IS_REACT_ACT_ENVIRONMENT;
        return (didTimeout) => {
            const currentEnvironment = global.IS_REACT_ACT_ENVIRONMENT;
            global.IS_REACT_ACT_ENVIRONMENT = scheduledEnvironment;
            try {
                const continuation = task(didTimeout);
                return continuation && bindActEnvironment(continuation);
            } finally {
                global.IS_REACT_ACT_ENVIRONMENT = currentEnvironment;
            }
        };
    }

    return {
        ...scheduler,
        unstable_scheduleCallback: (priority, task) =>
            scheduler.unstable_scheduleCallback(priority, bindActEnvironment(task)),
    };
});
