import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function UserDetailScreen() {
    return <Screen header={<Header title="User" />} />;
}
