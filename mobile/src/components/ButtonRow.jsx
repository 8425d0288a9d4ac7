import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './Row';

/** Gives its buttons equal widths, and stacks them when each would be narrower than `minButtonWidth`. */
export function ButtonRow({ children, minButtonWidth = 120 }) {
    const { fontScale } = useWindowDimensions();
    return (
        <Row wrap>
            {Children.toArray(children).map((button) => (
                <View key={button.key} style={[styles.cell, { flexBasis: minButtonWidth * fontScale }]}>
                    {button}
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    cell: { flexGrow: 1, flexShrink: 1 },
});
