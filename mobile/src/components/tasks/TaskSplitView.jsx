import { useTaskSelection } from '../../hooks/useTaskSelection';
import { SplitView } from '../SplitView';
import { TaskDetailPane } from '../taskDetail/TaskDetailPane';

/** Shows `children` (a list) beside the selected task. `placeholder` holds the EmptyState props for no selection. */
export function TaskSplitView({ placeholder, children }) {
    const { selectedTaskId, closeTask } = useTaskSelection();
    const detail = selectedTaskId ? <TaskDetailPane taskId={selectedTaskId} onClose={closeTask} /> : null;

    return <SplitView list={children} detail={detail} placeholder={placeholder} onCloseDetail={closeTask} />;
}
