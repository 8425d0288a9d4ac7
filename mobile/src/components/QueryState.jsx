import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../constants/theme';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Row } from './Row';
import { SkeletonCards } from './Skeleton';
import { Text } from './Text';

const SLOW_REQUEST_MS = 2000;

function SlowRequestIndicator() {
    const [isSlow, setIsSlow] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
        return () => clearTimeout(timer);
    }, []);

    if (!isSlow) {
        return null;
    }
    return (
        <Card>
            <Row justify="center" aria-live="polite">
                <ActivityIndicator aria-hidden color={colors.brand} />
                <Text color={colors.textMuted}>Still loading…</Text>
            </Row>
        </Card>
    );
}

/**
 * Renders `children(query.data)`, or the loading, offline or error state while the query has no data.
 * `notFound` holds EmptyState props for a 404, which takes precedence over cached data.
 */
export function QueryState({ query, skeleton = <SkeletonCards />, notFound, compact, children }) {
    if (notFound && query.error?.status === 404) {
        return <EmptyState icon="search" compact={compact} {...notFound} />;
    }
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (query.fetchStatus === 'paused') {
        return (
            <EmptyState
                icon="wifi-off"
                tone="warning"
                title="No connection"
                hint="This has not been saved on this device yet. It will load when you are back online."
                compact={compact}
            />
        );
    }
    if (query.error?.status === 403) {
        return <EmptyState icon="lock" title="Not available to you" hint={query.error.message} compact={compact} />;
    }
    if (query.isError) {
        return <ErrorState message={query.error.message} onRetry={() => query.refetch()} compact={compact} />;
    }
    return (
        <>
            <SlowRequestIndicator />
            {skeleton}
        </>
    );
}
