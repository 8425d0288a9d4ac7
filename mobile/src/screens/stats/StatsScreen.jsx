import { canManage, isAdmin } from '@countersign/domain/roles.js';
import { useRef } from 'react';
import { refetchActiveStats } from '../../api/stats';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AdminTeamStats } from '../../components/stats/AdminTeamStats';
import { OrganizationStats } from '../../components/stats/OrganizationStats';
import { PeriodTabs } from '../../components/stats/PeriodTabs';
import { PersonalStats } from '../../components/stats/PersonalStats';
import { TeamStats } from '../../components/stats/TeamStats';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { useCurrentUser } from '../../hooks/useSession';

function getViews(user) {
    return [
        { value: 'personal', label: 'Personal', eyebrow: 'Your performance' },
        canManage(user) && { value: 'team', label: 'Team', eyebrow: 'Team workload' },
        isAdmin(user) && { value: 'organization', label: 'Organization', eyebrow: user.organization.name },
    ].filter(Boolean);
}

export function StatsScreen({ navigation, route }) {
    const user = useCurrentUser();
    const selection = usePeriodSelection();
    const scrollViewRef = useRef(null);
    const views = getViews(user);
    const hasViewTabs = views.length > 1;
    const requestedView = route.params?.view ?? (isAdmin(user) ? 'organization' : 'personal');
    const { value: view, eyebrow } = views.find(({ value }) => value === requestedView) ?? views[0];

    function selectView(nextView) {
        navigation.setParams({ view: nextView });
        scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }

    const header = (
        <Header variant="tab" eyebrow={eyebrow} title="Stats">
            {hasViewTabs ? (
                <SegmentedControl label="View" options={views} value={view} onChange={selectView} />
            ) : (
                <PeriodTabs selection={selection} />
            )}
        </Header>
    );

    return (
        <ScrollScreen wide overlap ref={scrollViewRef} header={header} onRefresh={refetchActiveStats}>
            {view === 'personal' && (
                <PersonalStats userId={user.id} selection={selection} hasPeriodTabs={hasViewTabs} />
            )}
            {view === 'team' && (isAdmin(user) ? <AdminTeamStats /> : <TeamStats departmentId={user.departmentId} />)}
            {view === 'organization' && <OrganizationStats />}
        </ScrollScreen>
    );
}
