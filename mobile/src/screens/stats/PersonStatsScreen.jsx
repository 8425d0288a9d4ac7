import { personStatsQuerySchema } from '@countersign/domain/stats/inputSchemas.js';
import { useState } from 'react';
import { isAccessError } from '../../api/ApiError';
import { refetchActiveStats } from '../../api/stats';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FigureTaskList } from '../../components/stats/FigureTaskList';
import { PersonalStats } from '../../components/stats/PersonalStats';
import { createOptions } from '../../constants/labels';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { usePersonStats } from '../../hooks/useStats';

// A longer name would take more than two lines between the header's buttons on a small phone.
const MAX_INLINE_TITLE_LENGTH = 24;
const VIEW_OPTIONS = createOptions({ figures: 'Figures', tasks: 'Tasks' });

/** Route params: `userId`, and optionally the `period` and `date` to start with. */
export function PersonStatsScreen({ route }) {
    const { userId } = route.params;
    const [view, setView] = useState('figures');
    const selection = usePeriodSelection(personStatsQuerySchema.safeParse(route.params).data);
    // The title reads the first period's response, so that it stays while another period loads.
    const [initialSelection] = useState(selection);
    const { data: stats, error } = usePersonStats(userId, initialSelection);

    if (isAccessError(error)) {
        return (
            <Screen header={<Header title="Performance" />}>
                <EmptyState icon="lock" title="These figures are not available" hint={error.message} />
            </Screen>
        );
    }

    const title = stats?.fullName ?? 'Performance';
    const header = (
        <Header refreshable title={title} titleBelow={title.length > MAX_INLINE_TITLE_LENGTH}>
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </Header>
    );
    if (view === 'tasks') {
        return (
            <Screen header={header}>
                <FigureTaskList
                    params={{ scope: 'person', userId, figure: 'assigned' }}
                    emptyHint="Tasks that are assigned to this person appear here."
                />
            </Screen>
        );
    }
    return (
        <ScrollScreen wide overlap header={header} onRefresh={refetchActiveStats}>
            <PersonalStats hasPeriodTabs userId={userId} selection={selection} />
        </ScrollScreen>
    );
}
