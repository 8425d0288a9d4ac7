import { Platform } from 'react-native';
import { createLazyModule } from '../../utils/lazyModule';
import { Dialog } from '../Dialog';
import { ErrorState } from '../ErrorState';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

// Expo resolves the Platform check at build time, so the phone bundles omit react-native-paper-dates.
const { loadModule, useModule } = createLazyModule(() => (Platform.OS === 'web' ? import('./WebDatePicker') : null));

export const prefetchDatePicker = loadModule;

function LazyWebDatePicker(pickerProps) {
    const { module, error } = useModule();
    if (error) {
        return (
            <Dialog visible title={pickerProps.title} onClose={pickerProps.onClose}>
                <ErrorState compact message="Check your connection and try again." onRetry={loadModule} />
            </Dialog>
        );
    }
    return module && <module.WebDatePicker {...pickerProps} />;
}

/**
 * A modal picker, open while mounted. `mode` is 'date' or 'datetime'. It shows `initialDate`, `minimumDate` and
 * `maximumDate` in `timeZone`, and calls either `onConfirm(date)` or `onClose()`.
 */
export const DatePicker = Platform.select({ ios: IosDatePicker, android: AndroidDatePicker, web: LazyWebDatePicker });
