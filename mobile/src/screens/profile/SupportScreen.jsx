import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SupportScreen() {
    return <Screen header={<Header title="Support" />} />;
}
