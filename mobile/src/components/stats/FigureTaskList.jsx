import { useNavigation } from '@react-navigation/native';
import { isAccessError } from '../../api/ApiError';
import { useFigureTasks } from '../../hooks/useStats';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { TaskCard } from '../tasks/TaskCard';

/** The tasks behind a figure. `params` are those of fetchFigureTasks. */
export function FigureTaskList({ params, header, emptyHint }) {
    const navigation = useNavigation();
    const query = useFigureTasks(params);

    if (isAccessError(query.error)) {
        return <EmptyState icon="lock" title="These tasks are not available" hint={query.error.message} />;
    }
    return (
        <PagedList
            query={query}
            header={header}
            empty={{ icon: 'clipboard', title: 'No tasks here', hint: emptyHint }}
            renderItem={({ item }) => (
                <TaskCard task={item} onPress={() => navigation.navigate('TaskDetail', { taskId: item.id })} />
            )}
        />
    );
}
