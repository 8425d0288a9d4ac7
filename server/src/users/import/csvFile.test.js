import { readFileSync } from 'node:fs';
import { planImport } from '@countersign/domain/people/importPlan.js';
import { describe, expect, test } from 'vitest';
import { MAX_CELL_LENGTH, parseUserCsv } from './csvFile.js';

const HEADER = 'Name,Email,Role,Department\n';
const CLEAN_ROWS = [
    ['Zoë Müller', 'zoe.mueller@university.example', 'manager', 'Physics'],
    ["Seán O'Brien", 'sean.obrien@university.example', 'staff', 'Physics'],
    ['Núñez, José', 'jose.nunez@university.example', 'staff', 'Art, Design & Media'],
    ['Helen Brandt', 'helen.brandt@university.example', 'admin', null],
].map(([fullName, email, role, departmentName]) => ({ fullName, email, role, departmentName, outcome: 'new' }));

function parseFixture(fileName) {
    return parseUserCsv(readFileSync(new URL(`fixtures/${fileName}`, import.meta.url)));
}

function parseText(text) {
    return parseUserCsv(Buffer.from(text));
}

describe('parseUserCsv', () => {
    test.for([
        'clean.csv',
        'semicolons.csv',
        'tabs.csv',
        'byte-order-mark-crlf.csv',
        'letter-case.csv',
        'column-order.csv',
        'empty-rows.csv',
        'title.csv',
    ])('reads the same people from %s', (fileName) => {
        const directory = { existingEmails: new Set(), departmentNames: ['Physics', 'Art, Design & Media'] };

        expect(planImport(parseFixture(fileName), directory).rows).toMatchObject(CLEAN_ROWS);
    });

    test('numbers rows as a spreadsheet does', () => {
        const records = parseText(`Title\n${HEADER}"Two\nlines",a@university.example,,\n\nB,b@university.example,,`);

        expect(records.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
    });

    test('keeps empty cells in their columns when the delimiter is a tab', () => {
        const [record] = parseText('Role\tName\tDepartment\tEmail\n\tNora\t\tnora@university.example');

        expect(record).toMatchObject({
            role: '',
            fullName: 'Nora',
            departmentName: '',
            email: 'nora@university.example',
        });
    });

    test('keeps quotation marks inside an unquoted name', () => {
        const [record] = parseText(`${HEADER}Robert "Bob" Lee,bob@university.example,,`);

        expect(record.fullName).toBe('Robert "Bob" Lee');
    });

    test('marks a row with an unquoted delimiter', () => {
        const [record] = parseText(`${HEADER}Nora,nora@university.example,Staff,Art, Design & Media`);

        expect(record.hasExtraCells).toBe(true);
    });

    test.for(['windows-1252.csv', 'utf-16.csv'])('refuses %s instead of garbling its names', (fileName) => {
        expect(() => parseFixture(fileName)).toThrow('save it as "CSV UTF-8"');
    });

    test.for([
        ['an empty file', '', 'lists no people'],
        ['a header without rows', `${HEADER},,,\n`, 'lists no people'],
        ['missing columns', 'Name;Role\nNora;Staff', 'lacks Email and Department'],
        ['a repeated column', 'Name,Email,E-mail,Role,Department\nA,B,C,D,E', 'more than one column for Email'],
        ['an unclosed quotation mark', `Title\n${HEADER}A,a@x.example,,\n"B,b@x.example,,\nC,c@x.example,,`, 'Row 4'],
        ['10,001 rows', HEADER + 'A,a@x.example,,\n'.repeat(10_001), 'more than 10,000 rows'],
    ])('names the cause for %s', ([, text, expectedMessage]) => {
        expect(() => parseText(text)).toThrow(expectedMessage);
    });
});

test('a cell that is longer than any valid one is truncated', () => {
    const [{ fullName }] = parseText(`${HEADER}${'x'.repeat(100_000)},nora@university.example,,`);

    expect(fullName).toHaveLength(MAX_CELL_LENGTH);
});
