import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TaskDetailScreen() {
    return <Screen header={<Header title="Task" />} />;
}
