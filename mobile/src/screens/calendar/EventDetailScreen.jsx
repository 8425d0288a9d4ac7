import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EventDetailScreen() {
    return <Screen header={<Header title="Event" />} />;
}
