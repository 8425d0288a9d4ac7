import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DepartmentsScreen() {
    return <Screen header={<Header title="Departments" />} />;
}
