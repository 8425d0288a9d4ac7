import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFilterOptions, ROLE_LABELS } from '../../constants/labels';
import { useDepartments } from '../../hooks/useDepartments';
import { useUserCounts } from '../../hooks/useUsers';
import { USER_STATUS_LABELS } from '../../utils/peopleFormat';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { CountStrip } from '../CountStrip';
import { FilterSheet } from '../FilterSheet';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { DepartmentField } from './DepartmentField';

export const DEFAULT_USER_FILTERS = { status: null, role: null, departmentId: null };

const STATUS_OPTIONS = createFilterOptions(USER_STATUS_LABELS);
const ROLE_OPTIONS = createFilterOptions(ROLE_LABELS);
const STRIP_STATUSES = ['active', 'invited', 'incomplete'];

function StatusStrip({ selectedStatus, onChange }) {
    const counts = useUserCounts().data;
    const items = [
        { value: null, label: 'Everyone', count: counts?.total },
        ...STRIP_STATUSES.map((status) => ({
            value: status,
            label: USER_STATUS_LABELS[status],
            count: counts?.[status],
            isSelected: status === selectedStatus,
        })),
    ];
    return (
        <CountStrip
            label="User counts"
            items={items}
            onSelect={(status) => onChange(status === selectedStatus ? null : status)}
        />
    );
}

/** The counts, search field, filter sheet and applied filters above the list of users. */
export function UserFilters({ filters, searchText, onChangeFilters, onChangeSearchText }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const department = useDepartments().data?.find(({ id }) => id === filters.departmentId);
    const appliedNames = Object.keys(filters).filter((name) => filters[name]);
    const appliedLabels = {
        status: USER_STATUS_LABELS[filters.status],
        role: ROLE_LABELS[filters.role],
        departmentId: department?.name ?? 'Department',
    };
    const setFilter = (name, value) => onChangeFilters({ ...filters, [name]: value });
    const getFieldProps = (name) => ({ value: filters[name], onChange: (value) => setFilter(name, value) });
    const closeSheet = () => setIsSheetOpen(false);

    return (
        <>
            <StatusStrip selectedStatus={filters.status} onChange={(status) => setFilter('status', status)} />
            <Row>
                <View style={styles.search}>
                    <SearchField
                        placeholder="Search name or email"
                        value={searchText}
                        onChangeText={onChangeSearchText}
                    />
                </View>
                <IconButton
                    variant="outlined"
                    icon="sliders"
                    label="Filters"
                    badgeCount={appliedNames.length}
                    onPress={() => setIsSheetOpen(true)}
                />
            </Row>
            {appliedNames.length > 0 && (
                <Row wrap style={styles.appliedFilters}>
                    {appliedNames.map((name) => (
                        <Chip
                            key={name}
                            tone="info"
                            label={appliedLabels[name]}
                            trailingIcon="x"
                            aria-label={`Remove filter ${appliedLabels[name]}`}
                            onPress={() => setFilter(name, null)}
                        />
                    ))}
                </Row>
            )}
            <FilterSheet
                visible={isSheetOpen}
                closeLabel="Show users"
                onReset={() => onChangeFilters(DEFAULT_USER_FILTERS)}
                onClose={closeSheet}
            >
                <ChipGroup
                    label="Status"
                    hint={'"To set up" means without a role or department.'}
                    options={STATUS_OPTIONS}
                    {...getFieldProps('status')}
                />
                <ChipGroup label="Role" options={ROLE_OPTIONS} {...getFieldProps('role')} />
                <DepartmentField emptyLabel="Any" {...getFieldProps('departmentId')} />
            </FilterSheet>
        </>
    );
}

const styles = StyleSheet.create({
    search: { flex: 1 },
    // The chips' touch targets are taller than the chips.
    appliedFilters: { rowGap: 0, marginVertical: -6 },
});
