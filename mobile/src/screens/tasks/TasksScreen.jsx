import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TasksScreen() {
    return <Screen header={<Header variant="tab" title="Tasks" />} />;
}
