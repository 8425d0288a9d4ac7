import { TaskDetailPane } from '../../components/taskDetail/TaskDetailPane';

export function TaskDetailScreen({ navigation, route }) {
    return <TaskDetailPane taskId={route.params.taskId} onClose={() => navigation.goBack()} />;
}
