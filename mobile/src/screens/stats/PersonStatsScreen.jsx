import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PersonStatsScreen() {
    return <Screen header={<Header title="Performance" />} />;
}
