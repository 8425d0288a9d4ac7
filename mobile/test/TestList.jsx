import { View } from 'react-native';

/** A FlatList without batched rendering, whose timer would update state outside act(). */
export function TestList({ data, keyExtractor, renderItem, ListEmptyComponent, ListFooterComponent }) {
    return (
        <View>
            {data.length === 0 && ListEmptyComponent}
            {data.map((item, index) => (
                <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>
            ))}
            {ListFooterComponent}
        </View>
    );
}
