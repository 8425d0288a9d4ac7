import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AssigneesField } from './AssigneesField';

const ASSIGNEE_IDS = Array.from({ length: 12 }, (_value, index) => `lecturer-${index}`);
const PEOPLE = Object.fromEntries(ASSIGNEE_IDS.map((id, index) => [id, { id, fullName: `Lecturer ${index}` }]));
const LOCK = { fixedIds: [], maxCount: 50, reason: null };

function AssigneesForm() {
    const { control } = useForm({ defaultValues: { assigneeIds: ASSIGNEE_IDS, approverIds: [] } });
    return <AssigneesField control={control} people={PEOPLE} lock={LOCK} />;
}

beforeEach(() => renderScreen(AssigneesForm));

test('shows the first eight assignees', () => {
    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(8);
});

test('shows the other assignees on request', async () => {
    await pressButton('Show 4 more');

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(12);
});
