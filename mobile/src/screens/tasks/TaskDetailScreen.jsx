import { TaskDetailPane } from '../../components/taskDetail/TaskDetailPane';

export function TaskDetailScreen({ navigation, route }) {
    function closeScreen() {
        // A deletion can complete after a notification has opened another screen above this one.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return <TaskDetailPane taskId={route.params.taskId} onClose={closeScreen} />;
}
