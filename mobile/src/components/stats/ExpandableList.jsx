import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../utils/format';
import { Button } from '../Button';

const EXPANSION_SIZE = 50;

/** Renders the first `initialCount` of `items` inside a card, and a button that reveals more. */
export function ExpandableList({ items, initialCount, renderItem }) {
    const [visibleCount, setVisibleCount] = useState(initialCount);
    const nextCount = Math.min(items.length - visibleCount, EXPANSION_SIZE);
    return (
        <View>
            {items.slice(0, visibleCount).map(renderItem)}
            {nextCount > 0 && (
                <Button
                    variant="text"
                    icon="chevron-down"
                    label={`Show ${formatNumber(nextCount)} more`}
                    onPress={() => setVisibleCount(visibleCount + EXPANSION_SIZE)}
                />
            )}
        </View>
    );
}
