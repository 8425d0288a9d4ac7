import { useEffect } from 'react';
import { create } from 'zustand';

/**
 * Wraps a dynamic `importModule`. Unlike React.lazy, it can be retried after a network failure, and a prefetched
 * module renders without a fallback. Returns `loadModule()` and the hook `useModule()`, which gives `{ module, error }`.
 */
export function createLazyModule(importModule) {
    const useStore = create(() => ({ module: null, error: null }));

    async function loadModule() {
        if (useStore.getState().module) {
            return;
        }
        useStore.setState({ error: null });
        try {
            useStore.setState({ module: await importModule() });
        } catch (error) {
            useStore.setState({ error });
        }
    }

    function useModule() {
        useEffect(() => {
            loadModule();
        }, []);
        return useStore();
    }

    return { loadModule, useModule };
}
