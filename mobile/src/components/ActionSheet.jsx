import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

/** A menu of `actions` (`{ label, icon, description, destructive, disabled, onPress }`). Closes on selection. */
export function ActionSheet({ visible, title, actions, onClose }) {
    function selectAction(action) {
        onClose();
        action.onPress();
    }

    return (
        <BottomSheet visible={visible} title={title} onClose={onClose}>
            {actions.map((action) => (
                <ListRow
                    key={action.label}
                    aria-label={action.label}
                    accessibilityHint={action.description}
                    title={action.label}
                    description={action.description}
                    icon={action.icon}
                    destructive={action.destructive}
                    disabled={action.disabled}
                    right={null}
                    onPress={() => selectAction(action)}
                />
            ))}
        </BottomSheet>
    );
}
