import { useState } from 'react';
import { Header } from '../../components/Header';
import { SetupCard } from '../../components/people/SetupCard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AttentionToggle } from '../../components/tasks/AttentionToggle';
import { TaskCountStrip } from '../../components/tasks/TaskCountStrip';
import { TaskList } from '../../components/tasks/TaskList';
import { TaskSearchBar } from '../../components/tasks/TaskSearchBar';
import { TaskSplitView } from '../../components/tasks/TaskSplitView';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import { useTaskCounts } from '../../hooks/useTaskList';
import { formatGreeting } from '../../utils/greeting';
import { DEFAULT_FILTERS, getScopeOptions, resolveScope } from '../../utils/taskFilters';

const DETAIL_PLACEHOLDER = {
    icon: 'clipboard',
    title: 'Choose a task',
    hint: 'Its steps, files and history appear here.',
};

export function TasksScreen({ navigation, route }) {
    const user = useCurrentUser();
    const now = useNow();
    const [filters, setFilters] = useState(DEFAULT_FILTERS);
    const [searchText, setSearchText] = useState('');
    const [isAttentionActive, setIsAttentionActive] = useState(false);
    const scopeOptions = getScopeOptions(user);
    const scope = isAttentionActive ? 'attention' : resolveScope(user, route.params?.scope);
    const counts = useTaskCounts(scope).data;

    function clearFilters() {
        setFilters(DEFAULT_FILTERS);
        setSearchText('');
    }

    function selectScope(selectedScope) {
        setIsAttentionActive(false);
        navigation.setParams({ scope: selectedScope });
    }

    function toggleAttention() {
        clearFilters();
        setIsAttentionActive(!isAttentionActive);
    }

    // No segment is selected for the attention scope, so the eyebrow says what the counts cover.
    const eyebrow = isAttentionActive ? 'Needing attention' : formatGreeting(now.getHours(), user.fullName);
    const header = (
        <Header variant="tab" eyebrow={eyebrow} title="Tasks">
            {scopeOptions.length > 1 && (
                <SegmentedControl label="Whose tasks" options={scopeOptions} value={scope} onChange={selectScope} />
            )}
        </Header>
    );
    const listHeader = (
        <>
            <TaskCountStrip counts={counts} filters={filters} onChangeFilters={setFilters} />
            <SetupCard />
            <TaskSearchBar
                searchText={searchText}
                filters={filters}
                onChangeSearchText={setSearchText}
                onChangeFilters={setFilters}
            />
            <AttentionToggle isActive={isAttentionActive} onPress={toggleAttention} />
        </>
    );

    return (
        <TaskSplitView placeholder={DETAIL_PLACEHOLDER}>
            <Screen overlap header={header}>
                <TaskList
                    key={scope}
                    scope={scope}
                    filters={filters}
                    searchText={searchText}
                    header={listHeader}
                    onClearFilters={clearFilters}
                />
            </Screen>
        </TaskSplitView>
    );
}
