import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { IconButton } from '../IconButton';

/** The browser's replacement for pull to refresh: refetches every active query. */
export function RefreshButton() {
    const queryClient = useQueryClient();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refetchActiveQueries() {
        setIsRefreshing(true);
        await queryClient.refetchQueries({ type: 'active' });
        setIsRefreshing(false);
    }

    return (
        <IconButton
            variant="header"
            icon="refresh-cw"
            label="Refresh"
            loading={isRefreshing}
            onPress={refetchActiveQueries}
        />
    );
}
