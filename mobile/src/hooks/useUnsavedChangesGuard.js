import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmAction } from '../utils/feedback';

export const DISCARD_CONFIRMATION = {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
};

/**
 * Asks for confirmation before the screen is removed while `hasChanges`.
 * Returns `disableGuard`, to be called after a successful save and before navigating.
 */
export function useUnsavedChangesGuard(hasChanges) {
    const navigation = useNavigation();
    const isDisabledRef = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isDisabledRef.current || (await confirmAction(DISCARD_CONFIRMATION))) {
            navigation.dispatch(data.action);
        }
    });

    useEffect(() => {
        if (Platform.OS !== 'web' || !hasChanges) {
            return undefined;
        }
        const preventUnload = (event) => event.preventDefault();
        window.addEventListener('beforeunload', preventUnload);
        return () => window.removeEventListener('beforeunload', preventUnload);
    }, [hasChanges]);

    return useCallback(() => {
        isDisabledRef.current = true;
    }, []);
}
