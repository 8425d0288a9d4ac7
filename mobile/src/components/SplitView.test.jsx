import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen, setWindowSize } from '../../test/renderScreen';
import { Header } from './Header';
import { Screen } from './Screen';
import { SplitView } from './SplitView';
import { Text } from './Text';
import { TextField } from './TextField';

function DetailPane() {
    const [comment, setComment] = useState('');
    return (
        <Screen header={<Header title="Detail" />}>
            <TextField label="Comment" value={comment} onChangeText={setComment} />
        </Screen>
    );
}

function SplitScreen() {
    const [hasSelection, setHasSelection] = useState(true);
    return (
        <SplitView
            list={<Text>List</Text>}
            detail={hasSelection ? <DetailPane /> : null}
            onCloseDetail={() => setHasSelection(false)}
        />
    );
}

test('shows both panes from 768 pt', async () => {
    await renderScreen(SplitScreen, { width: 768 });

    expect(screen.getByText('List')).toBeOnTheScreen();
    expect(screen.getByText('Detail')).toBeOnTheScreen();
});

test('covers the list with the detail below 768 pt', async () => {
    await renderScreen(SplitScreen, { width: 767 });

    expect(screen.queryByText('List')).toBeNull();
    expect(screen.getByText('Detail')).toBeOnTheScreen();
});

test('keeps typed text when rotation crosses the breakpoint', async () => {
    await renderScreen(SplitScreen, { width: 1133 });
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Half a sentence');

    setWindowSize(744);

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Half a sentence');
});

test('Back in a covering detail returns to the list', async () => {
    await renderScreen(SplitScreen, { width: 744 });

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByText('List')).toBeOnTheScreen();
});
