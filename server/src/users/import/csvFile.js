import { DomainError } from '@countersign/domain/errors.js';
import { IMPORT_HEADINGS, IMPORT_LIMITS, IMPORT_REFUSALS } from '@countersign/domain/people/importSchemas.js';
import { truncateText } from '@countersign/domain/text.js';
import { CsvError, parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const FIELDS = Object.keys(IMPORT_HEADINGS);
const MAX_HEADER_LINE_NUMBER = 50;
const MAX_HEADER_LENGTH = 10_000;
// Longer than any valid cell. Bounds Unicode normalization, which takes quadratic time.
export const MAX_CELL_LENGTH = 300;
// Bounds the work for rows of empty cells, which don't count towards the row limit.
const MAX_RECORD_COUNT = 3 * IMPORT_LIMITS.maxRowCount;
const PARSER_OPTIONS = {
    record_delimiter: '\n',
    skip_empty_lines: true,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
};

const FIELD_BY_HEADING = new Map(
    FIELDS.flatMap((field) => IMPORT_HEADINGS[field].map((heading) => [normalizeHeading(heading), field])),
);

function normalizeHeading(heading) {
    return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function createFileError(code, message) {
    return new DomainError({ kind: 'invalid', code, message });
}

function decodeText(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new DomainError(IMPORT_REFUSALS.notUtf8);
    }
}

function parseHeaderCandidate(line, delimiter) {
    const [cells = []] = parse(line.slice(0, MAX_HEADER_LENGTH), {
        ...PARSER_OPTIONS,
        delimiter,
        skip_records_with_error: true,
    });
    const columnFields = cells.map((cell) => FIELD_BY_HEADING.get(normalizeHeading(cell)));
    return { delimiter, columnFields, missingFields: FIELDS.filter((field) => !columnFields.includes(field)) };
}

function formatHeadings(fields) {
    return new Intl.ListFormat('en-GB').format(fields.map((field) => IMPORT_HEADINGS[field][0]));
}

/** The header is the line, and the delimiter, that yield the most known headings. */
function findHeader(lines) {
    const candidates = lines
        .slice(0, MAX_HEADER_LINE_NUMBER)
        .flatMap((line, lineIndex) =>
            DELIMITERS.map((delimiter) => ({ lineIndex, ...parseHeaderCandidate(line, delimiter) })),
        );
    const [header] = candidates.sort((first, second) => first.missingFields.length - second.missingFields.length);
    const { columnFields, missingFields } = header;
    if (missingFields.length > 0) {
        throw createFileError(
            'missing_columns',
            `The header row lacks ${formatHeadings(missingFields)}. It needs the columns ${formatHeadings(FIELDS)}.`,
        );
    }
    const repeatedFields = FIELDS.filter((field) => columnFields.indexOf(field) !== columnFields.lastIndexOf(field));
    if (repeatedFields.length > 0) {
        throw createFileError(
            'repeated_columns',
            `The header row has more than one column for ${formatHeadings(repeatedFields)}. Keep only one.`,
        );
    }
    return header;
}

/** Returns `{ cells, rowNumber }` for the header and each row after it. */
function parseRows(lines, { lineIndex, delimiter }) {
    const getRowNumber = (position) => lineIndex + position.records + position.empty_lines;
    try {
        return parse(lines.slice(lineIndex).join('\n'), {
            ...PARSER_OPTIONS,
            delimiter,
            to: MAX_RECORD_COUNT + 1,
            on_record: (cells, position) => ({ cells, rowNumber: getRowNumber(position) }),
        });
    } catch (error) {
        if (!(error instanceof CsvError)) {
            throw error;
        }
        const rowNumber = getRowNumber(error) + 1;
        throw createFileError('malformed_csv', `Row ${rowNumber} has a quotation mark that is unclosed or misplaced.`);
    }
}

function getCellText(cells, { columnFields }, field) {
    return truncateText(cells[columnFields.indexOf(field)] ?? '', MAX_CELL_LENGTH);
}

/** Returns the `records` of `planImport`, or throws a DomainError that says why the file can't be read. */
export function parseUserCsv(bytes) {
    const text = decodeText(bytes);
    if (text.trim() === '') {
        throw new DomainError(IMPORT_REFUSALS.noRows);
    }
    const lines = text.split(/\r\n|\r|\n/);
    const header = findHeader(lines);
    const rows = parseRows(lines, header);
    const dataRows = rows.slice(1).filter(({ cells }) => cells.some((cell) => cell.trim()));
    if (dataRows.length > IMPORT_LIMITS.maxRowCount || rows.length > MAX_RECORD_COUNT) {
        throw new DomainError(IMPORT_REFUSALS.tooManyRows);
    }
    if (dataRows.length === 0) {
        throw new DomainError(IMPORT_REFUSALS.noRows);
    }
    return dataRows.map(({ cells, rowNumber }) => ({
        rowNumber,
        hasExtraCells: cells.slice(header.columnFields.length).some(Boolean),
        ...Object.fromEntries(FIELDS.map((field) => [field, getCellText(cells, header, field)])),
    }));
}
