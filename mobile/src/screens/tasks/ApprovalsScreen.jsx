import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ApprovalsScreen() {
    return <Screen header={<Header variant="tab" title="Approvals" />} />;
}
