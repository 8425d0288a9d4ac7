import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ImportUsersScreen() {
    return <Screen header={<Header title="Import" />} />;
}
