import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function UsersScreen() {
    return <Screen header={<Header title="Users" />} />;
}
