import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { ErrorState } from './ErrorState';

/** The footer of a list over `query`, a result of usePagedQuery. */
export function NextPageState({ query }) {
    if (query.isFetchingNextPage) {
        return <ActivityIndicator accessibilityLabel="Loading more" color={colors.brand} style={styles.spinner} />;
    }
    if (query.isFetchNextPageError) {
        return <ErrorState compact title="The rest could not be loaded" onRetry={query.loadMore} />;
    }
    return null;
}

const styles = StyleSheet.create({
    spinner: { padding: spacing.xl },
});
