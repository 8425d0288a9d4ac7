import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DepartmentWorkloadScreen() {
    return <Screen header={<Header title="Workload" />} />;
}
