import { Platform } from 'react-native';
import { Line, Path, Text } from 'react-native-svg';
import { VictoryLabel } from 'victory-native/lib/components/victory-label';
import { Bar } from 'victory-native/lib/components/victory-primitives/bar';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { LineSegment } from 'victory-native/lib/components/victory-primitives/line-segment';
import { Point } from 'victory-native/lib/components/victory-primitives/point';

/** victory-native's own SVG elements pass accessibilityHint to the DOM, so a browser gets those in `webProps`. */
function createPrimitive(VictoryPrimitive, webProps) {
    return function ChartPrimitive(props) {
        return <VictoryPrimitive {...props} {...Platform.select({ web: webProps })} />;
    };
}

export const ChartBar = createPrimitive(Bar, { pathComponent: <Path /> });
export const ChartCurve = createPrimitive(Curve, { pathComponent: <Path /> });
export const ChartLabel = createPrimitive(VictoryLabel, { textComponent: <Text /> });
export const ChartLine = createPrimitive(LineSegment, { lineComponent: <Line /> });
export const ChartPoint = createPrimitive(Point, { pathComponent: <Path /> });
