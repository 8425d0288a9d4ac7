import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { Header } from '../../components/Header';
import { DepartmentCard } from '../../components/people/DepartmentCard';
import { DepartmentDialog } from '../../components/people/DepartmentDialog';
import { DepartmentMenu } from '../../components/people/DepartmentMenu';
import { QueryState } from '../../components/QueryState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { layout, spacing } from '../../constants/theme';
import { useDepartments } from '../../hooks/useDepartments';
import { useIsOnline } from '../../hooks/useIsOnline';

const MIN_COLUMN_WIDTH = 360;
const CELL_PADDING = spacing.md / 2;

function DepartmentGrid({ departments }) {
    const { width } = useWindowDimensions();
    const columnCount = Math.max(1, Math.floor(Math.min(width, layout.gridWidth) / MIN_COLUMN_WIDTH));
    const [selectedId, setSelectedId] = useState(null);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const selectedDepartment = departments.find(({ id }) => id === selectedId);

    function openMenu(departmentId) {
        setSelectedId(departmentId);
        setIsMenuOpen(true);
    }

    return (
        <View style={styles.grid}>
            {departments.map((department) => (
                <View key={department.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                    <DepartmentCard department={department} onPress={() => openMenu(department.id)} />
                </View>
            ))}
            {selectedDepartment && (
                <DepartmentMenu
                    key={selectedId}
                    department={selectedDepartment}
                    visible={isMenuOpen}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </View>
    );
}

export function DepartmentsScreen() {
    const query = useDepartments();
    const isOnline = useIsOnline();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const createAction = {
        label: 'New department',
        icon: 'plus',
        disabled: !isOnline,
        onPress: () => setIsDialogOpen(true),
    };

    return (
        <ScrollScreen
            wide
            header={<Header title="Departments" refreshable />}
            fab={query.data?.length > 0 && <Fab {...createAction} />}
            onRefresh={query.refetch}
        >
            <QueryState query={query}>
                {(departments) =>
                    departments.length > 0 ? (
                        <DepartmentGrid departments={departments} />
                    ) : (
                        <EmptyState
                            icon="briefcase"
                            title="No departments yet"
                            hint="Every manager and staff member belongs to one."
                            action={createAction}
                        />
                    )
                }
            </QueryState>
            {isDialogOpen && <DepartmentDialog onClose={() => setIsDialogOpen(false)} />}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { padding: CELL_PADDING },
});
