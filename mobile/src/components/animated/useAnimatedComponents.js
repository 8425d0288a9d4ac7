import { createLazyModule } from '../../utils/lazyModule';

const { loadModule, useModule } = createLazyModule(() => import('./animatedComponents'));

export const prefetchAnimatedComponents = loadModule;

/** The exports of animatedComponents.js, which are undefined until the chunk has loaded, and the load `error`. */
export function useAnimatedComponents() {
    const { module, error } = useModule();
    return { ...module, error };
}
