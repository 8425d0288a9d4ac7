import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EventFormScreen() {
    return <Screen header={<Header title="New event" />} />;
}
