import { useNavigation, useRoute } from '@react-navigation/native';
import { useIsWide } from './useIsWide';

/** Opens a task beside the list in a wide window, through the route's `taskId`, and as its own screen otherwise. */
export function useTaskSelection() {
    const navigation = useNavigation();
    const { params } = useRoute();
    const isWide = useIsWide();

    return {
        selectedTaskId: params?.taskId,
        openTask: (taskId) =>
            isWide ? navigation.setParams({ taskId }) : navigation.navigate('TaskDetail', { taskId }),
        closeTask: () => navigation.setParams({ taskId: undefined }),
    };
}
