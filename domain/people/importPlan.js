import { truncateText } from '../text.js';
import { emailSchema } from './authSchemas.js';
import { departmentNameSchema } from './departmentSchemas.js';
import { IMPORT_OUTCOMES } from './importSchemas.js';
import { normalizeName, getSearchName, MAX_NAME_LENGTH } from './names.js';
import { fullNameSchema } from './userSchemas.js';

const ROLE_BY_CELL = new Map([
    ['', null],
    ['staff', 'staff'],
    ['manager', 'manager'],
    ['admin', 'admin'],
    ['administrator', 'admin'],
]);

// A program that saves in an encoding without some letter writes one of these in its position.
const SUBSTITUTION_CHARACTER = /[?\uFFFD]/;

function getSchemaProblem(schema, text) {
    return schema.safeParse(text).error?.issues[0].message;
}

function getNameProblem(schema, name) {
    if (SUBSTITUTION_CHARACTER.test(name)) {
        return `Letters are missing from "${shortenCell(name)}". Save the original list as "CSV UTF-8".`;
    }
    if (name.includes('@')) {
        return 'An email address stands where a name belongs. Check the columns and quotation marks.';
    }
    return getSchemaProblem(schema, name);
}

function shortenCell(text) {
    return truncateText(normalizeName(text), MAX_NAME_LENGTH);
}

function validateRecord({ rowNumber, hasExtraCells, fullName, email, role, departmentName }) {
    const roleCell = getSearchName(role);
    const parsedEmail = emailSchema.safeParse(email);
    const shortDepartmentName = shortenCell(departmentName);
    const problems = [
        hasExtraCells && 'This row has more cells than the header. Put quotation marks around text with a comma.',
        getNameProblem(fullNameSchema, fullName),
        !parsedEmail.success && 'The email address is missing or mistyped.',
        !ROLE_BY_CELL.has(roleCell) && `"${shortenCell(role)}" is not a role. Use Staff, Manager or Administrator.`,
        shortDepartmentName && getNameProblem(departmentNameSchema, departmentName),
    ];
    return {
        rowNumber,
        fullName: shortenCell(fullName),
        email: parsedEmail.data ?? shortenCell(email),
        role: ROLE_BY_CELL.get(roleCell) ?? null,
        departmentName: shortDepartmentName || null,
        problems: problems.filter(Boolean),
    };
}

function invalidateRow(row, problem) {
    return { ...row, outcome: 'invalid', problems: [problem] };
}

function classifyRows(rows, existingEmails) {
    const rowNumberByEmail = new Map();
    return rows.map((row) => {
        if (existingEmails.has(row.email)) {
            return { ...row, outcome: 'existing', problems: [] };
        }
        if (row.problems.length > 0) {
            return { ...row, outcome: 'invalid' };
        }
        if (rowNumberByEmail.has(row.email)) {
            return invalidateRow(row, `Row ${rowNumberByEmail.get(row.email)} has the same email address.`);
        }
        rowNumberByEmail.set(row.email, row.rowNumber);
        return { ...row, outcome: 'new' };
    });
}

/** Gives all new rows of one department the same spelling: the stored one, or else the file's first. */
function resolveDepartments(rows, { departmentNames, createDepartments }) {
    const knownNames = new Map(departmentNames.map((name) => [getSearchName(name), name]));
    const unknownNames = new Map();
    const resolvedRows = rows.map((row) => {
        if (row.outcome !== 'new' || !row.departmentName) {
            return row;
        }
        const searchName = getSearchName(row.departmentName);
        if (knownNames.has(searchName)) {
            return { ...row, departmentName: knownNames.get(searchName) };
        }
        const departmentName = unknownNames.get(searchName) ?? row.departmentName;
        unknownNames.set(searchName, departmentName);
        return createDepartments
            ? { ...row, departmentName }
            : invalidateRow(row, `There is no department "${row.departmentName}".`);
    });
    return { rows: resolvedRows, unknownDepartmentNames: [...unknownNames.values()] };
}

/**
 * Decides what an import does with each of `records`: `{ rowNumber, hasExtraCells }` and the text of its four cells.
 * `existingEmails` is a Set. The result matches `importPlanSchema`.
 */
export function planImport(records, { existingEmails, departmentNames, createDepartments }) {
    const classifiedRows = classifyRows(records.map(validateRecord), existingEmails);
    const { rows, unknownDepartmentNames } = resolveDepartments(classifiedRows, { departmentNames, createDepartments });
    const countRows = (outcome) => rows.filter((row) => row.outcome === outcome).length;
    const counts = Object.fromEntries(IMPORT_OUTCOMES.map((outcome) => [outcome, countRows(outcome)]));
    return { rows, counts, unknownDepartmentNames };
}
