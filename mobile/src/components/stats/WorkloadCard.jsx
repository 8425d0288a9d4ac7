import { comparePeople } from '@countersign/domain/stats/formulas.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { formatPeopleCount } from '../../utils/peopleFormat';
import { ActionSheet } from '../ActionSheet';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { Row } from '../Row';
import { ExpandableList } from './ExpandableList';
import { Legend } from './Legend';
import { StatsCard } from './StatsCard';
import { WORKLOAD_SEGMENTS, WorkloadHeadings, WorkloadRow } from './WorkloadRow';

const INITIAL_ROW_COUNT = 30;
const TOPICS = ['workload', 'overdue', 'submitted', 'sharedTask'];
const SORT_ORDERS = {
    workload: { label: 'Most open tasks', icon: 'clipboard' },
    overdue: { label: 'Most overdue', icon: 'alert-circle' },
    submitted: { label: 'Most awaiting approval', icon: 'send' },
    fullName: { label: 'Name', icon: 'user' },
};

/** Sorts by name, or by the count `sortField` in descending order and then by name. */
function sortMembers(members, sortField) {
    const compareCounts = (first, second) => (sortField === 'fullName' ? 0 : second[sortField] - first[sortField]);
    return [...members].sort((first, second) => compareCounts(first, second) || comparePeople(first, second));
}

function SortMenu({ sortField, onChange }) {
    const [isOpen, setIsOpen] = useState(false);
    const actions = Object.entries(SORT_ORDERS).map(([field, order]) => ({ ...order, onPress: () => onChange(field) }));
    return (
        <Row>
            <Chip
                tone="info"
                trailingIcon="chevron-down"
                label={`Sort by: ${SORT_ORDERS[sortField].label}`}
                onPress={() => setIsOpen(true)}
            />
            <ActionSheet visible={isOpen} title="Sort by" actions={actions} onClose={() => setIsOpen(false)} />
        </Row>
    );
}

function WorkloadTable({ members }) {
    const navigation = useNavigation();
    const isWide = useIsWide();
    const [sortField, setSortField] = useState('workload');
    const maxWorkload = Math.max(...members.map(({ workload }) => workload));

    return (
        <>
            <SortMenu sortField={sortField} onChange={setSortField} />
            <Row justify="space-between" align="flex-end">
                <Legend items={WORKLOAD_SEGMENTS} />
                {isWide && <WorkloadHeadings />}
            </Row>
            <ExpandableList
                items={sortMembers(members, sortField)}
                initialCount={INITIAL_ROW_COUNT}
                renderItem={(member) => (
                    <WorkloadRow
                        key={member.userId}
                        member={member}
                        maxWorkload={maxWorkload}
                        onPress={() => navigation.navigate('PersonStats', { userId: member.userId })}
                    />
                )}
            />
        </>
    );
}

export function WorkloadCard({ members }) {
    return (
        <StatsCard
            fullWidth
            gap="sm"
            icon="users"
            title="Workload"
            caption={formatPeopleCount(members.length)}
            topics={TOPICS}
        >
            {members.length > 0 ? (
                <WorkloadTable members={members} />
            ) : (
                <EmptyState
                    compact
                    icon="users"
                    title="Nobody here yet"
                    hint="People appear once an administrator adds them to this department."
                />
            )}
        </StatsCard>
    );
}
