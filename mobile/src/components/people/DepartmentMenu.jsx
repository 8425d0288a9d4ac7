import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { deleteDepartment, updateDepartment } from '../../api/departments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { confirmAction, showToast } from '../../utils/feedback';
import { formatPeopleCount } from '../../utils/peopleFormat';
import { ActionSheet } from '../ActionSheet';
import { DepartmentDialog } from './DepartmentDialog';
import { PeoplePickerSheet } from './PeoplePickerSheet';

async function showOutcome(request, successMessage) {
    try {
        await request;
        showToast(successMessage);
    } catch (error) {
        showToast(error.message);
    }
}

function setHead(department, head) {
    const message = head ? `${head.fullName} is the head of ${department.name}` : 'Head removed';
    return showOutcome(updateDepartment(department.id, { headUserId: head?.id ?? null }), message);
}

async function confirmDeletion(department) {
    if (department.memberCount > 0) {
        showToast(PEOPLE_REFUSALS.departmentNotEmpty.message);
        return;
    }
    const isConfirmed = await confirmAction({
        title: `Delete ${department.name}?`,
        message: "Its finished tasks are kept, without a department. This can't be undone.",
        confirmLabel: 'Delete',
        destructive: true,
    });
    if (isConfirmed) {
        await showOutcome(deleteDepartment(department.id), 'Department deleted');
    }
}

/** The action sheet of `department`, with the dialog and picker that its actions open after it closes. */
export function DepartmentMenu({ department, visible, onClose }) {
    const navigation = useNavigation();
    const isOffline = !useIsOnline();
    const [openOverlay, setOpenOverlay] = useState(null);
    const closeOverlay = () => setOpenOverlay(null);
    const { id: departmentId, headUserId, memberCount } = department;

    const actions = [
        { label: 'Show people', icon: 'users', onPress: () => navigation.navigate('Users', { departmentId }) },
        {
            label: 'Show workload',
            icon: 'bar-chart-2',
            onPress: () => navigation.navigate('DepartmentWorkload', { departmentId }),
        },
        { label: 'Rename', icon: 'edit-2', disabled: isOffline, onPress: () => setOpenOverlay('rename') },
        { label: 'Choose the head', icon: 'user-check', disabled: isOffline, onPress: () => setOpenOverlay('head') },
        headUserId && {
            label: 'Remove the head',
            icon: 'user-minus',
            disabled: isOffline,
            onPress: () => setHead(department, null),
        },
        {
            label: 'Delete',
            icon: 'trash-2',
            description: memberCount > 0 ? `Move its ${formatPeopleCount(memberCount)} out first` : undefined,
            destructive: true,
            disabled: isOffline,
            onPress: () => confirmDeletion(department),
        },
    ];

    return (
        <>
            <ActionSheet
                visible={visible}
                title={department.name}
                actions={actions.filter(Boolean)}
                onClose={onClose}
            />
            <PeoplePickerSheet
                visible={openOverlay === 'head'}
                title="Choose the head"
                hint="Being the head is a title. What someone may do depends on their role."
                purpose="approver"
                excludedIds={[headUserId]}
                onSelect={(head) => setHead(department, head)}
                onClose={closeOverlay}
            />
            {openOverlay === 'rename' && <DepartmentDialog department={department} onClose={closeOverlay} />}
        </>
    );
}
