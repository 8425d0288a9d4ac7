import { formatCount, formatDuration, formatFileSize, formatPercent, getInitials } from './format';

test.each([
    [0, '0 steps'],
    [1, '1 step'],
    [1200, '1,200 steps'],
])('formatCount(%i) is "%s"', (count, expected) => {
    expect(formatCount(count, 'step')).toBe(expected);
});

test.each([
    [0, '0%'],
    [null, '—'],
])('formatPercent(%s) is "%s"', (percent, expected) => {
    expect(formatPercent(percent)).toBe(expected);
});

test.each([
    [-5000, 'under a minute'],
    [60_000, '1 minute'],
    [3_599_999, '59 minutes'],
    [3_600_000, '1 hour'],
    [172_800_000, '2 days'],
])('formatDuration(%i) is "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
    [1, '1 byte'],
    [317_440, '310 KB'],
    [1_048_575, '1 MB'],
    [2_516_582, '2.4 MB'],
    [20_971_520, '20 MB'],
])('formatFileSize(%i) is "%s"', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
    [' Maria  da Costa ', 'MC'],
    ['Sukarno', 'S'],
    ['анна иванова', 'АИ'],
    ['𠮷田 太郎', '𠮷太'],
])('getInitials("%s") is "%s"', (fullName, expected) => {
    expect(getInitials(fullName)).toBe(expected);
});
