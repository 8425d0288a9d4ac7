import { Platform, Switch } from 'react-native';
import { colors } from '../constants/theme';
import { ListRow } from './ListRow';

const WEB_PROPS = Platform.select({ web: { activeThumbColor: colors.surface, style: { height: 24 } } });

export function SwitchRow({ label, description, icon, value, onChange, disabled }) {
    const control = (
        <Switch
            // The native Switch ignores aria-label.
            accessibilityLabel={label}
            value={value}
            onValueChange={onChange}
            disabled={disabled}
            hitSlop={12}
            thumbColor={colors.surface}
            trackColor={{ false: colors.control, true: colors.brand }}
            {...WEB_PROPS}
        />
    );
    return <ListRow title={label} description={description} icon={icon} right={control} />;
}
