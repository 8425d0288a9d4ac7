import { View } from 'react-native';
import { spacing } from '../constants/theme';

/** A horizontal flex container. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', align = 'center', justify, wrap = false, style, ...viewProps }) {
    const rowStyle = {
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        alignItems: align,
        justifyContent: justify,
        // react-native-web would let the `gap` shorthand win over a rowGap or columnGap in `style`.
        rowGap: spacing[gap],
        columnGap: spacing[gap],
    };
    return <View style={[rowStyle, style]} {...viewProps} />;
}
