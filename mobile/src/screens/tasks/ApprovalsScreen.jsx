import { useState } from 'react';
import { refetchTaskLists } from '../../api/tasks';
import { DecidedCard } from '../../components/approvals/DecidedCard';
import { WaitingCard } from '../../components/approvals/WaitingCard';
import { Header } from '../../components/Header';
import { OfflineHint } from '../../components/OfflineHint';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TaskSplitView } from '../../components/tasks/TaskSplitView';
import { createOptions } from '../../constants/labels';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTaskList } from '../../hooks/useTaskList';
import { useTaskSelection } from '../../hooks/useTaskSelection';

const SCOPE_OPTIONS = createOptions({ approvals: 'Waiting', decided: 'Decided' });
const SCOPE_VIEWS = {
    approvals: {
        eyebrow: 'Waiting for your decision',
        RowCard: WaitingCard,
        emptyState: {
            icon: 'check-circle',
            tone: 'success',
            title: 'Nothing to approve',
            hint: 'When a task reaches your stage, it appears here and you are notified.',
        },
    },
    decided: {
        eyebrow: 'Your latest decisions',
        RowCard: DecidedCard,
        emptyState: {
            icon: 'archive',
            title: 'No decisions yet',
            hint: 'Tasks that you approve or reject are listed here.',
        },
    },
};
const DETAIL_PLACEHOLDER = {
    icon: 'check-square',
    title: 'Choose a task',
    hint: 'Read its steps, files and earlier decisions here before you decide.',
};

export function ApprovalsScreen() {
    const [scope, setScope] = useState('approvals');
    const { selectedTaskId, openTask } = useTaskSelection();
    const query = useTaskList({ scope });
    const isOnline = useIsOnline();
    const hasDisabledDecisions = !isOnline && scope === 'approvals' && query.items.length > 0;
    const { eyebrow, RowCard, emptyState } = SCOPE_VIEWS[scope];

    const header = (
        <Header variant="tab" eyebrow={eyebrow} title="Approvals">
            <SegmentedControl label="Which approvals" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        </Header>
    );

    return (
        <TaskSplitView placeholder={DETAIL_PLACEHOLDER}>
            <Screen header={header}>
                <PagedList
                    key={scope}
                    query={query}
                    header={hasDisabledDecisions && <OfflineHint action="approve or reject" />}
                    empty={emptyState}
                    onRefresh={refetchTaskLists}
                    renderItem={({ item }) => (
                        <RowCard task={item} selected={item.id === selectedTaskId} onPress={() => openTask(item.id)} />
                    )}
                />
            </Screen>
        </TaskSplitView>
    );
}
