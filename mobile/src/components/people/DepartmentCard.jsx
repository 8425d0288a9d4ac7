import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { formatPeopleCount } from '../../utils/peopleFormat';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';

export function DepartmentCard({ department: { name, headName, memberCount }, onPress }) {
    return (
        <Card onPress={onPress} style={styles.grow}>
            <Row gap="md" style={styles.grow}>
                <IconTile icon="briefcase" size={40} square />
                <View style={styles.text}>
                    <Text variant="heading">{name}</Text>
                    <Text variant="caption">{memberCount > 0 ? formatPeopleCount(memberCount) : 'Nobody yet'}</Text>
                </View>
                <Icon name="more-horizontal" />
            </Row>
            <Divider />
            <Row>
                {headName ? <Avatar name={headName} size={28} /> : <IconTile icon="user" tone="muted" size={28} />}
                <Text color={headName ? colors.text : colors.textMuted} numberOfLines={1} style={styles.text}>
                    {headName ?? 'No head chosen'}
                </Text>
                {Boolean(headName) && <Text variant="caption">Head</Text>}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
    text: { flex: 1 },
});
