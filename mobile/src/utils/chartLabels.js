export const LABEL_OFFSETS = {
    above: { dx: 0, dy: -14 },
    aboveLeft: { dx: -10, dy: -11 },
    aboveRight: { dx: 10, dy: -11 },
    below: { dx: 0, dy: 14 },
    right: { dx: 15, dy: 2 },
};
// Below this percentage a label under its point would cover the period's name.
const MIN_PERCENT_FOR_LABEL_BELOW = 15;

/** The offset that keeps a point's label clear of the line. In `points`, x is the index and y a percentage or null. */
export function getLabelOffset(points, { x, y }) {
    const isPreviousHigher = points[x - 1]?.y > y;
    const isNextHigher = points[x + 1]?.y > y;
    if (isPreviousHigher && isNextHigher) {
        return y >= MIN_PERCENT_FOR_LABEL_BELOW ? LABEL_OFFSETS.below : LABEL_OFFSETS.right;
    }
    if (isPreviousHigher) {
        return LABEL_OFFSETS.aboveRight;
    }
    return isNextHigher ? LABEL_OFFSETS.aboveLeft : LABEL_OFFSETS.above;
}
