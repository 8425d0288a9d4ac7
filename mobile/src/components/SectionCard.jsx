import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

/** A Card with an icon heading. `caption` (text) and `action` (a node) are aligned to the heading's right. */
export function SectionCard({ icon, title, caption, action, children, ...cardProps }) {
    return (
        <Card role="group" aria-label={title} {...cardProps}>
            <Row>
                {icon && <IconTile icon={icon} />}
                <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Text>
                {Boolean(caption) && <Text variant="caption">{caption}</Text>}
                {action && <View style={styles.action}>{action}</View>}
            </Row>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1 },
    // Keeps the heading 32 pt tall beside a 44 pt touch target.
    action: { marginVertical: -6 },
});
