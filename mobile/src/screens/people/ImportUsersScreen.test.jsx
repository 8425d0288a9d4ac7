import { IMPORT_LIMITS } from '@countersign/domain/people/importSchemas.js';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { adminUser } from '../../../test/users';
import { pickDocuments } from '../../utils/filePicker';
import { ImportUsersScreen } from './ImportUsersScreen';

jest.mock('../../utils/filePicker', () => ({ pickDocuments: jest.fn() }));

const PREVIEW_ROUTE = 'POST /users/import/preview?createDepartments=false';
const IMPORT_ROUTE = 'POST /users/import?createDepartments=false';
const NEW_ROW = {
    rowNumber: 2,
    fullName: 'Nora Lindqvist',
    email: 'nora@example.edu',
    role: 'staff',
    departmentName: 'Physics',
    outcome: 'new',
    problems: [],
};
const PLAN = {
    rows: [NEW_ROW, { ...NEW_ROW, rowNumber: 3, outcome: 'invalid', problems: ['Row 2 has the same email address.'] }],
    counts: { new: 1, existing: 0, invalid: 1 },
    unknownDepartmentNames: [],
};

async function chooseFile({ sizeBytes = 120, api } = {}) {
    pickDocuments.mockResolvedValue([{ fileName: 'staff.csv', sizeBytes, formPart: { uri: 'file:///staff.csv' } }]);
    const { requests } = await renderScreen(ImportUsersScreen, {
        user: adminUser,
        api: { [PREVIEW_ROUTE]: PLAN, [IMPORT_ROUTE]: { counts: PLAN.counts }, ...api },
    });
    await fireEventAsync.press(screen.getByText('Choose a CSV file'));
    return { getRoutes: () => requests.map(({ route }) => route) };
}

test("shows a row's problem before anyone is invited", async () => {
    const { getRoutes } = await chooseFile();

    expect(await screen.findByText('Row 2 has the same email address.')).toBeOnTheScreen();
    expect(getRoutes()).toEqual([PREVIEW_ROUTE]);
});

test('goes to the list of users after the import', async () => {
    await chooseFile();

    fireEvent.press(await screen.findByText('Invite 1 person'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Users'));
});

test('refuses an oversized file without uploading it', async () => {
    const { getRoutes } = await chooseFile({ sizeBytes: IMPORT_LIMITS.maxFileSizeBytes + 1 });

    expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(getRoutes()).toEqual([]);
});

test('shows why the server cannot read the file', async () => {
    await chooseFile({ api: { [PREVIEW_ROUTE]: createErrorResponse(422, 'This file is not UTF-8 text.') } });

    expect(await screen.findByText('This file is not UTF-8 text.')).toBeOnTheScreen();
});

test('allows a retry after a failed import', async () => {
    await chooseFile({ api: { [IMPORT_ROUTE]: createErrorResponse(422, 'The import failed.') } });

    fireEvent.press(await screen.findByText('Invite 1 person'));

    expect(await screen.findByText('The import failed.')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Invite 1 person' })).toBeEnabled());
});
