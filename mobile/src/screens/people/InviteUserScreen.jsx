import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function InviteUserScreen() {
    return <Screen header={<Header title="Invite" />} />;
}
