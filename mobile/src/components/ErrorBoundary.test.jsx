import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const RENDER_ERROR = new Error('render failure');
const Content = jest.fn();
const onError = jest.fn();

beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    Content.mockImplementation(() => {
        throw RENDER_ERROR;
    });
    render(
        <ErrorBoundary onError={onError}>
            <Content />
        </ErrorBoundary>,
    );
});

test('passes a rendering error to onError', () => {
    expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('Retry renders the children again', () => {
    Content.mockImplementation(() => <Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
