import { describe, expect, test } from 'vitest';
import { planImport } from './importPlan.js';

function planRows(recordOverrides, options) {
    const records = recordOverrides.map((overrides, index) => ({
        rowNumber: index + 2,
        fullName: 'Nora Lindqvist',
        email: `person${index}@university.example`,
        role: 'Staff',
        departmentName: 'Physics',
        ...overrides,
    }));
    return planImport(records, { existingEmails: new Set(), departmentNames: ['Physics'], ...options });
}

describe('planImport', () => {
    test.for([
        [{ fullName: '' }, 'The name is required.'],
        [{ fullName: 'x'.repeat(121) }, 'at most 120 characters'],
        [{ fullName: '???? ??????' }, 'Letters are missing'],
        [{ fullName: 'M\uFFFDller' }, 'Letters are missing'],
        [{ fullName: 'Nora\u001b' }, 'control character'],
        [{ fullName: 'nora@university.example' }, 'Check the columns'],
        [{ email: 'nora at university' }, 'missing or mistyped'],
        [{ role: 'Professor' }, '"Professor" is not a role.'],
        [{ departmentName: 'Phisics' }, 'There is no department "Phisics".'],
        [{ hasExtraCells: true }, 'more cells than the header'],
    ])('reports the problem of %o', ([overrides, expectedText]) => {
        const [row] = planRows([overrides]).rows;

        expect(row).toMatchObject({ outcome: 'invalid', problems: [expect.stringContaining(expectedText)] });
    });

    test('accepts a row without role and department', () => {
        const [row] = planRows([{ role: '', departmentName: '' }]).rows;

        expect(row).toMatchObject({ outcome: 'new', role: null, departmentName: null });
    });

    test('invites a repeated address once', () => {
        const { rows } = planRows([{ email: 'nora@university.example' }, { email: 'NORA@university.example' }]);

        expect(rows).toMatchObject([{ outcome: 'new' }, { problems: ['Row 2 has the same email address.'] }]);
    });

    test('skips an address that has an account', () => {
        const existingEmails = new Set(['nora@university.example']);

        const { counts } = planRows([{ email: 'Nora@University.example' }, {}], { existingEmails });

        expect(counts).toEqual({ new: 1, existing: 1, invalid: 0 });
    });

    test('creates one department for several spellings', () => {
        const plan = planRows([{ departmentName: 'Law' }, { departmentName: 'LAW' }], { createDepartments: true });

        expect(plan.unknownDepartmentNames).toEqual(['Law']);
        expect(plan.rows.map(({ departmentName }) => departmentName)).toEqual(['Law', 'Law']);
    });

    test('creates no department for an invalid row', () => {
        const plan = planRows([{ departmentName: 'Law', email: '' }], { createDepartments: true });

        expect(plan.unknownDepartmentNames).toEqual([]);
    });
});
