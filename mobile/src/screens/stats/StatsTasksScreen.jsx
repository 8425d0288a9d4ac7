import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StatsTasksScreen() {
    return <Screen header={<Header title="Tasks" />} />;
}
