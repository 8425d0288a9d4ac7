import { useState } from 'react';

import { Fab } from '../../components/Fab';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { UserCard } from '../../components/people/UserCard';
import { UserDetailPane } from '../../components/people/UserDetailPane';
import { DEFAULT_USER_FILTERS, UserFilters } from '../../components/people/UserFilters';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { useUserList } from '../../hooks/useUsers';

const DETAIL_PLACEHOLDER = {
    icon: 'users',
    title: 'Choose a person',
    hint: 'Their role, department, invitation and open tasks appear here.',
};

export function UsersScreen({ navigation, route }) {
    const { userId: selectedUserId, departmentId = null } = route.params ?? {};
    const isOnline = useIsOnline();
    const isWide = useIsWide();
    const [filters, setFilters] = useState({ ...DEFAULT_USER_FILTERS, departmentId });
    const [searchText, setSearchText] = useState('');
    const debouncedSearchText = useDebouncedValue(searchText.trim());
    const query = useUserList({ ...filters, q: debouncedSearchText || null });

    function openUser(userId) {
        if (isWide) {
            navigation.setParams({ userId });
        } else {
            navigation.navigate('UserDetail', { userId });
        }
    }

    function clearFilters() {
        setFilters(DEFAULT_USER_FILTERS);
        setSearchText('');
    }

    const importButton = (
        <IconButton
            variant="header"
            icon="upload"
            label="Import a staff list"
            onPress={() => navigation.navigate('ImportUsers')}
        />
    );

    const list = (
        <Screen overlap header={<Header title="Users" right={importButton} refreshable />}>
            <PagedList
                query={query}
                header={
                    <UserFilters
                        filters={filters}
                        searchText={searchText}
                        onChangeFilters={setFilters}
                        onChangeSearchText={setSearchText}
                    />
                }
                renderItem={({ item }) => (
                    <UserCard user={item} selected={item.id === selectedUserId} onPress={() => openUser(item.id)} />
                )}
                empty={{
                    icon: 'search',
                    title: 'Nobody matches',
                    hint: 'Check the spelling, or remove a filter.',
                    action: { label: 'Show everyone', variant: 'secondary', onPress: clearFilters },
                }}
                hasFab
            />
            <Fab
                icon="user-plus"
                label="Invite someone"
                disabled={!isOnline}
                onPress={() => navigation.navigate('InviteUser', { departmentId: filters.departmentId ?? undefined })}
            />
        </Screen>
    );

    return (
        <SplitView
            list={list}
            detail={selectedUserId ? <UserDetailPane key={selectedUserId} userId={selectedUserId} /> : null}
            placeholder={DETAIL_PLACEHOLDER}
            onCloseDetail={() => navigation.setParams({ userId: undefined })}
        />
    );
}
