import { canManage } from '@countersign/domain/roles.js';
import { useNavigation } from '@react-navigation/native';
import { refetchTaskLists } from '../../api/tasks';
import { useFilteredTasks } from '../../hooks/useFilteredTasks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOverdueRefresh } from '../../hooks/useOverdueRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import { useTaskSelection } from '../../hooks/useTaskSelection';
import { Fab } from '../Fab';
import { PagedList } from '../PagedList';
import { TaskCard } from './TaskCard';

const EMPTY_STATES = {
    assigned: { icon: 'clipboard', title: 'No tasks yet', hint: 'When someone gives you a task, it appears here.' },
    created: { icon: 'clipboard', title: 'No tasks yet', hint: 'Give someone a task and follow it here to sign-off.' },
    team: { icon: 'users', title: 'No tasks yet', hint: "Your colleagues' tasks appear here, whoever created them." },
    attention: {
        icon: 'check-circle',
        tone: 'success',
        title: 'Nothing needs attention',
        hint: 'Every open task has the people it needs to move on.',
    },
};
const NO_MATCH_STATE = { icon: 'search', title: 'No tasks match', hint: 'Try other words, or fewer filters.' };

/** The tasks of `scope` that match `filters` and `searchText`, below `header`, with the button that creates one. */
export function TaskList({ scope, filters, searchText, header, onClearFilters }) {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const { selectedTaskId, openTask } = useTaskSelection();
    const { query, isFiltered } = useFilteredTasks(scope, filters, searchText);
    useOverdueRefresh(scope);

    const createAction = canManage(user) &&
        scope !== 'attention' && {
            label: 'Create task',
            icon: 'plus',
            disabled: !isOnline,
            onPress: () => navigation.navigate('TaskForm'),
        };
    const emptyState = isFiltered
        ? { ...NO_MATCH_STATE, action: { label: 'Show all tasks', variant: 'secondary', onPress: onClearFilters } }
        : { ...EMPTY_STATES[scope], action: createAction };
    const isScopeEmpty = Boolean(query.data) && query.items.length === 0 && !isFiltered;
    const hasFab = Boolean(createAction) && !isScopeEmpty;

    return (
        <>
            <PagedList
                query={query}
                header={header}
                empty={emptyState}
                hasFab={hasFab}
                onRefresh={refetchTaskLists}
                renderItem={({ item }) => (
                    <TaskCard task={item} selected={item.id === selectedTaskId} onPress={() => openTask(item.id)} />
                )}
            />
            {hasFab && <Fab {...createAction} />}
        </>
    );
}
