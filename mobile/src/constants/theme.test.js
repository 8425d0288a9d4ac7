import { avatarColors, colors, tones } from './theme';

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/[\dA-F]{2}/g).map((hexByte) => {
        const channel = parseInt(hexByte, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundColor) {
    const luminances = [getLuminance(textColor), getLuminance(backgroundColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
    ...Object.values(tones).map((tone) => [tone.text, tone.background]),
    ...Object.values(tones).map((tone) => [tone.text, tone.tint]),
    ...[...avatarColors, colors.success, colors.danger].map((background) => [colors.textInverse, background]),
    ...[colors.textMuted, colors.danger, colors.brand].map((text) => [text, colors.page]),
];

test('every text colour has a contrast of at least 4.5:1 on its background', () => {
    const failingPairs = COLOR_PAIRS.filter(([text, background]) => getContrastRatio(text, background) < 4.5);

    expect(failingPairs).toEqual([]);
});
