import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CalendarLinkScreen() {
    return <Screen header={<Header title="Calendar link" />} />;
}
