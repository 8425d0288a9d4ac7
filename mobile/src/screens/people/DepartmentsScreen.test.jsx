import { fireEvent, screen, within } from '@testing-library/react-native';

import { createPeopleResponses, physicsDepartment } from '../../../test/people';
import { renderScreen } from '../../../test/renderScreen';
import { adminUser } from '../../../test/users';
import { DepartmentsScreen } from './DepartmentsScreen';

async function selectAction(department, label) {
    const handleWrite = jest.fn(() => department);
    const api = {
        ...createPeopleResponses({ departments: [department] }),
        [`PATCH /departments/${department.id}`]: handleWrite,
        [`DELETE /departments/${department.id}`]: handleWrite,
    };
    await renderScreen(DepartmentsScreen, { user: adminUser, api });
    fireEvent.press(await screen.findByText(department.name));
    fireEvent.press(await screen.findByText(label));
    return { handleWrite };
}

test('offers to create the first department', async () => {
    await renderScreen(DepartmentsScreen, { user: adminUser, api: createPeopleResponses({ departments: [] }) });

    expect(await screen.findByText('No departments yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New department' })).toBeEnabled();
});

test('renames a department', async () => {
    const { handleWrite } = await selectAction(physicsDepartment, 'Rename');

    fireEvent.changeText(screen.getByLabelText('Department name'), 'Applied Physics');
    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Department renamed');
    expect(handleWrite.mock.lastCall[0].body).toEqual({ name: 'Applied Physics' });
});

test('deletes an empty department after a confirmation', async () => {
    const { handleWrite } = await selectAction({ ...physicsDepartment, memberCount: 0 }, 'Delete');

    fireEvent.press(within(await screen.findByLabelText('Delete Physics?')).getByText('Delete'));

    await screen.findByText('Department deleted');
    expect(handleWrite.mock.lastCall[0].route).toBe(`DELETE /departments/${physicsDepartment.id}`);
});

test('explains why a department with members is not deleted', async () => {
    const { handleWrite } = await selectAction(physicsDepartment, 'Delete');

    expect(await screen.findByText(/Move everyone out of this department first/)).toBeOnTheScreen();
    expect(handleWrite).not.toHaveBeenCalled();
});
