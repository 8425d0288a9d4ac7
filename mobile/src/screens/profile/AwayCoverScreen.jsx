import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AwayCoverScreen() {
    return <Screen header={<Header title="Away cover" />} />;
}
