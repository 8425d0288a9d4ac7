import { getLabelOffset, LABEL_OFFSETS } from './chartLabels';

test.each([
    [[50, 100, 50], 'above'],
    [[null, 0, null], 'above'],
    [[100, 75, 33], 'aboveRight'],
    [[33, 75, 100], 'aboveLeft'],
    [[100, 50, 100], 'below'],
    [[100, 0, 100], 'right'],
])('the middle label of %j is %s', (percentages, expectedPosition) => {
    const points = percentages.map((y, x) => ({ x, y }));

    expect(getLabelOffset(points, points[1])).toBe(LABEL_OFFSETS[expectedPosition]);
});
