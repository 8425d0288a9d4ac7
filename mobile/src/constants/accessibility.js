import { Platform } from 'react-native';

// ARIA does not allow aria-selected on a button, and React Native has no aria-pressed.
export const SELECTED_PROP = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });
