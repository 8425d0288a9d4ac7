import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TaskFormScreen() {
    return <Screen header={<Header title="New task" />} />;
}
