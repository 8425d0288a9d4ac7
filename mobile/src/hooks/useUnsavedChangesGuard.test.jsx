import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/interactions';
import { getCurrentRoute, renderScreen } from '../../test/renderScreen';
import { Button } from '../components/Button';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function FormScreen({ navigation, route }) {
    const disableGuard = useUnsavedChangesGuard(route.params.hasChanges);

    function saveForm() {
        disableGuard();
        navigation.goBack();
    }

    return (
        <Screen header={<Header variant="close" title="Form" />} footer={<Button label="Save" onPress={saveForm} />} />
    );
}

test('closes an unchanged form without confirmation', async () => {
    await renderScreen(FormScreen, { params: { hasChanges: false } });

    await pressButton('Close');

    expect(getCurrentRoute().name).toBe('Home');
});

test('stays on a changed form after "Keep editing"', async () => {
    await renderScreen(FormScreen, { params: { hasChanges: true } });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByRole('heading', { name: 'Form' })).toBeOnTheScreen();
});

test('closes a changed form after "Discard"', async () => {
    await renderScreen(FormScreen, { params: { hasChanges: true } });

    await pressButton('Close');
    await pressButton('Discard');

    expect(getCurrentRoute().name).toBe('Home');
});

test('closes a changed form without confirmation after disableGuard', async () => {
    await renderScreen(FormScreen, { params: { hasChanges: true } });

    await pressButton('Save');

    expect(getCurrentRoute().name).toBe('Home');
});
