import { isAdmin } from '@countersign/domain/roles.js';
import { statsRangeSchema } from '@countersign/domain/stats/inputSchemas.js';
import { refetchActiveStats } from '../../api/stats';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/ScrollScreen';
import { DepartmentResults } from '../../components/stats/DepartmentResults';
import { TeamStats } from '../../components/stats/TeamStats';
import { useCurrentUser } from '../../hooks/useSession';
import { useTeamStats } from '../../hooks/useStats';

/** Route params: `departmentId`, and optionally `from` and `to`, which add that range's results for an admin. */
export function DepartmentWorkloadScreen({ route }) {
    const { departmentId } = route.params;
    const user = useCurrentUser();
    const range = statsRangeSchema.safeParse(route.params).data;
    const name = useTeamStats(departmentId).data?.department.name;

    return (
        <ScrollScreen
            wide
            overlap={Boolean(name)}
            header={<Header refreshable titleBelow title={name ?? 'Department'} />}
            onRefresh={refetchActiveStats}
        >
            {range && isAdmin(user) && <DepartmentResults departmentId={departmentId} range={range} />}
            <TeamStats departmentId={departmentId} />
        </ScrollScreen>
    );
}
