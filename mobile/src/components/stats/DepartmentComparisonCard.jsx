import { NO_DEPARTMENT } from '@countersign/domain/stats/constants.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { colors } from '../../constants/theme';
import { formatCount, formatNumber, formatPercent } from '../../utils/format';
import { EmptyState } from '../EmptyState';
import { SegmentedControl } from '../SegmentedControl';
import { BarRow } from './BarRow';
import { ExpandableList } from './ExpandableList';
import { StatsCard } from './StatsCard';

const INITIAL_ROW_COUNT = 8;
const TOPICS = ['completion', 'onTimeShare', 'department'];
const MEASURES = [
    {
        value: 'completionPct',
        label: 'Completion',
        color: colors.primary,
        isPercent: true,
        describeCounts: ({ approved, assigned }) =>
            `${formatNumber(approved)} of ${formatCount(assigned, 'task')} approved`,
    },
    {
        value: 'onTimePct',
        label: 'On time',
        color: colors.successLight,
        isPercent: true,
        describeCounts: ({ onTime, approved }) =>
            `${formatNumber(onTime)} of ${formatNumber(approved)} approved on time`,
    },
    {
        value: 'assigned',
        label: 'Tasks',
        color: colors.brand,
        isPercent: false,
        describeCounts: ({ overdue, notYetDue }) =>
            `${formatNumber(overdue)} overdue, ${formatNumber(notYetDue)} not yet due`,
    },
];

function DepartmentChart({ departments, range }) {
    const navigation = useNavigation();
    const [field, setField] = useState(MEASURES[0].value);
    const { color, isPercent, describeCounts } = MEASURES.find(({ value }) => value === field);
    const maxValue = isPercent ? 100 : Math.max(...departments.map((department) => department[field]));
    // A department without a percentage sorts below one with 0%.
    const sortedDepartments = [...departments].sort((first, second) => (second[field] ?? -1) - (first[field] ?? -1));

    function openDepartment({ departmentId, name }) {
        if (departmentId) {
            navigation.navigate('DepartmentWorkload', { departmentId, ...range });
        } else {
            navigation.navigate('StatsTasks', {
                scope: 'organization',
                figure: 'assigned',
                departmentId: NO_DEPARTMENT,
                name,
                ...range,
            });
        }
    }

    return (
        <>
            <SegmentedControl
                label="Compare by"
                variant="surface"
                options={MEASURES}
                value={field}
                onChange={setField}
            />
            <ExpandableList
                items={sortedDepartments}
                initialCount={INITIAL_ROW_COUNT}
                renderItem={(department) => (
                    <BarRow
                        key={department.departmentId ?? NO_DEPARTMENT}
                        title={department.name}
                        description={department.assigned > 0 ? describeCounts(department) : 'No tasks assigned'}
                        valueText={isPercent ? formatPercent(department[field]) : formatNumber(department[field])}
                        progress={department[field] / maxValue}
                        color={color}
                        onPress={() => openDepartment(department)}
                    />
                )}
            />
        </>
    );
}

export function DepartmentComparisonCard({ departments, range }) {
    return (
        <StatsCard icon="layers" title="Departments" topics={TOPICS}>
            {departments.length > 0 ? (
                <DepartmentChart departments={departments} range={range} />
            ) : (
                <EmptyState
                    compact
                    icon="layers"
                    title="No departments yet"
                    hint="Add them from your profile, and compare them here."
                />
            )}
        </StatsCard>
    );
}
