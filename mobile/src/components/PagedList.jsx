import { FlashList } from '@shopify/flash-list';
import { Platform, StyleSheet, View } from 'react-native';
import { layout, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScreenScroll } from '../hooks/useHeaderOverlap';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { EmptyState } from './EmptyState';
import { FAB_SIZE } from './Fab';
import { NextPageState } from './NextPageState';
import { QueryState } from './QueryState';

const getItemId = (item) => item.id;

function ItemSeparator() {
    return <View style={styles.separator} />;
}

/**
 * A FlashList over `query`, a result of usePagedQuery. `items` overrides the query's items, `header`
 * scrolls with the rows, and `empty` holds EmptyState props. Other props go to the FlashList.
 */
export function PagedList({ query, items, header, empty, skeleton, onRefresh, hasFab = false, ...listProps }) {
    const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
    const { paddingTop, handleScroll } = useScreenScroll();
    const paddingBottom = useBottomInset() + spacing.xxxl + (hasFab ? FAB_SIZE : 0);

    return (
        <View style={styles.container}>
            <FlashList
                data={items ?? query.items}
                keyExtractor={getItemId}
                ItemSeparatorComponent={ItemSeparator}
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListEmptyComponent={
                    <View style={styles.empty}>
                        <QueryState query={query} skeleton={skeleton}>
                            {() => <EmptyState {...empty} />}
                        </QueryState>
                    </View>
                }
                ListFooterComponent={<NextPageState query={query} />}
                onScroll={handleScroll}
                onEndReached={query.loadMore}
                onEndReachedThreshold={1}
                refreshControl={refreshControl}
                // FlashList's default would insert a new first row above the viewport, where it is not seen.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                // react-native-web applies 'on-drag' to every scroll event, including those caused by filtering.
                keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
                contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop, paddingBottom }}
                {...listProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, width: '100%', maxWidth: layout.wideBreakpoint, alignSelf: 'center' },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    empty: { gap: spacing.md },
    separator: { height: spacing.md },
});
