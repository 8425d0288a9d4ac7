import { checkAccessLevel } from '@countersign/domain/roles.js';
import { checkEdit } from '@countersign/domain/tasks/guards.js';
import { TASK_REFUSALS } from '@countersign/domain/tasks/refusals.js';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { ConflictBanner } from '../../components/taskForm/ConflictBanner';
import { TaskForm } from '../../components/taskForm/TaskForm';
import { useCreateTaskForm } from '../../hooks/useCreateTaskForm';
import { useEditTaskForm } from '../../hooks/useEditTaskForm';
import { useIsWide } from '../../hooks/useIsWide';
import { useCurrentUser } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { showSuccess, showToast } from '../../utils/feedback';

const CREATE_TITLE = 'New task';
const EDIT_TITLE = 'Edit task';
const NOT_FOUND_STATE = { title: 'Task not found', hint: TASK_REFUSALS.notFound.message };

function CreateTaskForm({ sourceTask }) {
    const navigation = useNavigation();
    const isWide = useIsWide();

    function showCreatedTasks(tasks) {
        const taskId = tasks.length === 1 ? tasks[0].id : undefined;
        showSuccess(taskId ? 'Task created' : `${tasks.length} tasks created`);
        // The user may have left the form while the request was pending.
        if (!navigation.isFocused()) {
            return;
        }
        if (taskId && !isWide) {
            navigation.replace('TaskDetail', { taskId });
        } else {
            navigation.popTo('Home', { screen: 'Tasks', params: { scope: 'created', taskId } });
        }
    }

    const taskForm = useCreateTaskForm({ sourceTask, onCreated: showCreatedTasks });
    return <TaskForm isNew title={CREATE_TITLE} taskForm={taskForm} />;
}

function EditTaskForm({ task }) {
    const navigation = useNavigation();
    const user = useCurrentUser();

    function closeForm() {
        showToast('Task saved');
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    const taskForm = useEditTaskForm({ task, onSaved: closeForm });
    return (
        <TaskForm
            title={EDIT_TITLE}
            taskForm={taskForm}
            refusal={checkEdit(task, user)}
            notice={
                <ConflictBanner fieldNames={taskForm.conflictingFields} onRevert={taskForm.revertConflictingFields} />
            }
        />
    );
}

/** Renders `children(task)` from the first successful load on, so that a failed refetch discards no input. */
function TaskLoader({ taskId, title, children }) {
    const query = useTask(taskId);
    if (query.data) {
        return children(query.data);
    }
    return (
        <ScrollScreen header={<Header variant="close" title={title} />}>
            <QueryState query={query} notFound={NOT_FOUND_STATE} />
        </ScrollScreen>
    );
}

/** Edits the task `taskId`, creates a copy of the task `duplicateOf`, or without parameters creates a task. */
export function TaskFormScreen({ route }) {
    const { taskId, duplicateOf } = route.params ?? {};
    const title = taskId ? EDIT_TITLE : CREATE_TITLE;
    const sourceId = taskId ?? duplicateOf;
    const refusal = checkAccessLevel(useCurrentUser(), 'manager');

    if (refusal) {
        return (
            <Screen header={<Header variant="close" title={title} />}>
                <EmptyState icon="lock" title="Not available to you" hint={refusal.message} />
            </Screen>
        );
    }
    if (!sourceId) {
        return <CreateTaskForm />;
    }
    return (
        <TaskLoader key={sourceId} taskId={sourceId} title={title}>
            {(task) => (taskId ? <EditTaskForm task={task} /> : <CreateTaskForm sourceTask={task} />)}
        </TaskLoader>
    );
}
