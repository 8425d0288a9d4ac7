import { ErrorState } from '../components/ErrorState';
import { Header } from '../components/Header';
import { ScrollScreen } from '../components/ScrollScreen';
import { SkeletonCards } from '../components/Skeleton';
import { APP_NAME } from '../constants/labels';
import { createLazyModule } from '../utils/lazyModule';

const { loadModule, useModule } = createLazyModule(() => import('./lazyScreens'));

export const prefetchLazyScreens = loadModule;

/** Returns a component that renders the export `exportName` of lazyScreens.js once that chunk has loaded. */
export function createLazyScreen(exportName, headerVariant = 'back') {
    return function LazyScreen(screenProps) {
        const { module, error } = useModule();
        if (module) {
            const LoadedScreen = module[exportName];
            return <LoadedScreen {...screenProps} />;
        }
        return (
            <ScrollScreen header={<Header variant={headerVariant} title={APP_NAME} />}>
                {error ? (
                    <ErrorState message="Check your connection and try again." onRetry={loadModule} />
                ) : (
                    <SkeletonCards />
                )}
            </ScrollScreen>
        );
    };
}
