/** Folds case for search in any script, independently of the database's locale. */
export function foldCase(text) {
    // The round trip through upper case unifies ß with ss, and the dotless ı with i.
    const lowerCaseText = text.normalize('NFC').toLowerCase().toUpperCase().toLowerCase();
    // Lower-casing depends on context for the final sigma, and leaves a combining dot on İ.
    return lowerCaseText.replaceAll('ς', 'σ').replaceAll('i\u0307', 'i');
}

export function formatCount(count, singular, plural = `${singular}s`) {
    return `${count} ${count === 1 ? singular : plural}`;
}

export function truncateText(text, maxLength) {
    const codePoints = [...text];
    return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}
