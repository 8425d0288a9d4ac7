import { useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';
import { navigationRef } from '../navigation/navigationRef';
import { hideToast } from '../utils/feedback';
import { useHardwareBack } from './useHardwareBack';

/** The ids of the open dialogs and sheets, topmost last. */
const useModalStore = create(() => ({ modalIds: [] }));

export function useHasOpenModal() {
    return useModalStore((state) => state.modalIds.length > 0);
}

function useEscapeKey(isEnabled, onEscape) {
    const handleKeyDown = useEffectEvent((event) => event.key === 'Escape' && onEscape());

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'web') {
            return undefined;
        }
        // Capture phase, because react-native-web's TextInput stops the propagation of key events.
        const listener = (event) => handleKeyDown(event);
        document.addEventListener('keydown', listener, true);
        return () => document.removeEventListener('keydown', listener, true);
    }, [isEnabled]);
}

/** A link, a push notification or the browser's history can change the route behind a modal. */
function useRouteChange(onChange) {
    const handleChange = useEffectEvent(onChange);

    useEffect(() => {
        const getRouteKey = () => navigationRef.current?.getCurrentRoute()?.key;
        const initialRouteKey = getRouteKey();
        return navigationRef.addListener('state', () => getRouteKey() !== initialRouteKey && handleChange());
    }, []);
}

/** In a browser, returns the focus on unmount to the element that had it on mount. */
function useFocusRestoration() {
    const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));

    useEffect(() => {
        if (!opener) {
            return undefined;
        }
        // Deferred by a frame, because the opener is inert until the next render.
        return () => requestAnimationFrame(() => document.activeElement === document.body && opener.focus());
    }, [opener]);
}

/**
 * Registers a mounted dialog or sheet. While it is topmost, Android's back button and Escape call `onClose`, and so
 * does a route change. `isCovered` is true while another one is open above it.
 */
export function useModalLayer(onClose) {
    const modalId = useId();
    const isTopmost = useModalStore((state) => state.modalIds.at(-1) === modalId);
    const isCovered = useModalStore((state) => state.modalIds.slice(0, -1).includes(modalId));

    // A layout effect, so that the dismissal precedes the autoFocus of a field in the modal.
    useLayoutEffect(() => {
        Keyboard.dismiss();
        hideToast();
        useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
        return () => useModalStore.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
    }, [modalId]);

    useHardwareBack(isTopmost, onClose);
    useEscapeKey(isTopmost, onClose);
    useRouteChange(onClose);
    useFocusRestoration();

    return { isCovered };
}
