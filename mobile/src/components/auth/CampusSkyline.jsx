import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

const HEIGHT = 190;
// x = 0 is the centre of the main hall. A narrow window shows only the middle of the drawing.
const VIEW_BOX = `-1400 0 2800 ${HEIGHT}`;
const BLOCK_OFFSETS = [-1420, -1040, -660, 280, 660, 1040];

function ArchedWindows({ x, y, count, step = 20, height = 52 }) {
    return Array.from({ length: count }, (_, index) => (
        <Rect key={index} x={x + index * step} y={y} width={9} height={height} rx={4.5} fill={colors.page} />
    ));
}

function Tree({ x, radius }) {
    return (
        <G>
            <Circle cx={x} cy={158 - radius} r={radius} />
            <Rect x={x - 2} y={150} width={4} height={24} />
        </G>
    );
}

function MainHall() {
    return (
        <G>
            <Path d="M-1.5 2h3v26h-3zM1 2l17 5.5L1 13z" />
            <Circle cx={0} cy={56} r={30} />
            <Path d="M-84 94L0 52l84 42H73v80H-73V94z" />
            <Circle cx={0} cy={79} r={6} fill={colors.page} />
            <ArchedWindows x={-54.5} y={108} count={6} />
        </G>
    );
}

function ClockTower() {
    return (
        <G>
            <Path d="M93 48l24-44 24 44h-4v46h118v80H97V48z" />
            <Circle cx={117} cy={70} r={11} fill={colors.page} />
            <Path d="M116 62h2v7h5v2h-7z" />
            <ArchedWindows x={149} y={108} count={5} />
        </G>
    );
}

function WestWing() {
    return (
        <G>
            <Rect x={-255} y={94} width={156} height={80} />
            <ArchedWindows x={-241} y={108} count={7} />
        </G>
    );
}

function CampusBlock({ x }) {
    return (
        <G transform={`translate(${x} 0)`}>
            <Tree x={14} radius={18} />
            <Path d="M44 112l52-34 52 34h-6v62H50v-62z" />
            <ArchedWindows x={62} y={122} count={4} height={38} />
            <Tree x={172} radius={14} />
            <Path d="M202 122l16-18h14V92h9v12h77l16 18v52H202z" />
            <ArchedWindows x={214} y={132} count={6} height={28} />
            <Tree x={356} radius={12} />
        </G>
    );
}

export function CampusSkyline() {
    return (
        <Svg aria-hidden width="100%" height={HEIGHT} viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
            <G fill={colors.illustration}>
                {BLOCK_OFFSETS.map((x) => (
                    <CampusBlock key={x} x={x} />
                ))}
                <WestWing />
                <MainHall />
                <ClockTower />
                <Rect x={-1400} y={170} width={2800} height={20} />
            </G>
        </Svg>
    );
}
