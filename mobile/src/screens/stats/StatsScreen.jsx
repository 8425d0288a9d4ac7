import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function StatsScreen() {
    return <Screen header={<Header variant="tab" title="Stats" />} />;
}
