import { REPORT_COLUMNS } from '@countersign/domain/stats/report.js';

// Excel splits at semicolons in many locales, also inside quotes, so a cell can start after one or after a line break.
const SEPARATOR_BEFORE_FORMULA = /[;\t\r\n](?=[\s"]*[=+\-@])/g;

function escapeEmbeddedFormulas(text) {
    return text.replace(SEPARATOR_BEFORE_FORMULA, (separator) => `${separator}'`);
}

export async function formatReportCsv(rows) {
    const { stringify } = await import('csv-stringify/sync');
    return stringify(rows, {
        bom: true,
        header: true,
        columns: REPORT_COLUMNS,
        record_delimiter: 'windows',
        quoted_match: /[;\t\r\n]/,
        escape_formulas: true,
        cast: { string: escapeEmbeddedFormulas },
    });
}
