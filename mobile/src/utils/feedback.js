import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { triggerHaptic } from './haptics';

/** The state that ToastHost, ConfirmationHost and SuccessHost render. */
export const useFeedbackStore = create(() => ({ toast: null, confirmation: null, success: null }));

let nextId = 1;

// Android and browsers announce live regions; iOS has none.
export function announceOnIos(message) {
    if (Platform.OS === 'ios') {
        AccessibilityInfo.announceForAccessibility(message);
    }
}

/** Shows `message` in place of the current toast. `action` is an optional `{ label, onPress }`. */
export function showToast(message, { action } = {}) {
    announceOnIos(message);
    useFeedbackStore.setState({ toast: { id: nextId++, message, action } });
}

export function hideToast() {
    useFeedbackStore.setState({ toast: null });
}

/** Plays the check mark animation that follows a major action. It does not block input. */
export function showSuccess(title, message) {
    triggerHaptic('success');
    announceOnIos(title);
    useFeedbackStore.setState({ success: { id: nextId++, title, message } });
}

export function hideSuccess() {
    useFeedbackStore.setState({ success: null });
}

/** Opens a confirmation dialog. Resolves to true if confirmed, and to false if cancelled or replaced. */
export function confirmAction({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive = false }) {
    resolveConfirmation(false);
    return new Promise((resolve) => {
        const confirmation = { title, message, confirmLabel, cancelLabel, destructive, resolve };
        useFeedbackStore.setState({ confirmation });
    });
}

export function resolveConfirmation(isConfirmed) {
    useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
    useFeedbackStore.setState({ confirmation: null });
}
