import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useCandidates } from '../../hooks/useCandidates';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { BottomSheetList } from '../BottomSheet';
import { EmptyState } from '../EmptyState';
import { NextPageState } from '../NextPageState';
import { QueryState } from '../QueryState';
import { SearchField } from '../SearchField';
import { Skeleton } from '../Skeleton';

const SKELETON_ROW_COUNT = 5;
const NO_MATCH_STATE = { icon: 'search', title: 'Nobody matches', hint: 'Check the spelling, or try a shorter name.' };
const NO_CANDIDATE_STATE = {
    icon: 'users',
    title: 'Nobody to choose',
    hint: 'An administrator can invite more people or change their roles.',
};

function SkeletonRows() {
    return (
        <View style={styles.skeleton}>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                <Skeleton key={index} height={44} radius={radii.input} />
            ))}
        </View>
    );
}

/** The search field and paged list of a PeoplePickerSheet. */
export function CandidateList({ purpose, excludedIds, renderPerson }) {
    const [searchText, setSearchText] = useState('');
    const debouncedSearchText = useDebouncedValue(searchText);
    const query = useCandidates(purpose, debouncedSearchText);

    return (
        <>
            <SearchField placeholder="Search by name" value={searchText} onChangeText={setSearchText} />
            <BottomSheetList
                data={query.items.filter(({ id }) => !excludedIds.includes(id))}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => renderPerson(item)}
                onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
                ListEmptyComponent={
                    <QueryState compact query={query} skeleton={<SkeletonRows />}>
                        {() => <EmptyState compact {...(debouncedSearchText ? NO_MATCH_STATE : NO_CANDIDATE_STATE)} />}
                    </QueryState>
                }
                ListFooterComponent={<NextPageState query={query} />}
            />
        </>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.sm },
});
