import { describe, expect, test } from 'vitest';
import { changePasswordSchema, emailSchema, loginSchema, newPasswordSchema } from './authSchemas.js';

describe('newPasswordSchema', () => {
    test.for([
        [9, false],
        [10, true],
        [128, true],
        [129, false],
    ])('with %i characters, success is %s', ([length, isAccepted]) => {
        expect(newPasswordSchema.safeParse('🔑'.repeat(length)).success).toBe(isAccepted);
    });

    test('keeps surrounding spaces', () => {
        expect(newPasswordSchema.parse('  a password  ')).toBe('  a password  ');
    });
});

describe('emailSchema', () => {
    test.for(["sean.o'brien@cs.university.example", 'nora+exams@university.example'])('accepts %s', (email) => {
        expect(emailSchema.parse(email)).toBe(email);
    });

    test.for(['nora', 'a@x.example, b@x.example', 'a@x.example\nBcc: b@x.example'])('refuses %j', (email) => {
        expect(emailSchema.safeParse(email).success).toBe(false);
    });
});

describe.for([
    ['loginSchema', loginSchema.shape.password],
    ['changePasswordSchema', changePasswordSchema.shape.currentPassword],
])('the entered password of %s', ([, schema]) => {
    test('may be the decomposed form of the longest password', () => {
        expect(schema.safeParse('한'.repeat(128).normalize('NFD')).success).toBe(true);
    });

    test('is refused if it is too long to normalize', () => {
        expect(schema.safeParse('\u0301'.repeat(2000)).success).toBe(false);
    });
});
