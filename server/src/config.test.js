import { describe, expect, test } from 'vitest';
import { parseConfig } from './config.js';

const REQUIRED_SETTINGS = {
    DATABASE_URL: 'postgresql://countersign@localhost/countersign',
    JWT_SECRET: 'x'.repeat(32),
    SMTP_URL: 'smtp://localhost:25',
    MAIL_FROM: 'Countersign <tasks@university.example>',
    PUBLIC_URL: 'https://tasks.university.example/',
    STORAGE_DIR: '/srv/countersign',
    ORG_TIME_ZONE: 'Asia/Tashkent',
};

describe('parseConfig', () => {
    test('listens on loopback, and trusts no proxy or other origin, by default', () => {
        expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({ host: '127.0.0.1', trustProxy: false, corsOrigins: [] });
    });

    test.for(Object.keys(REQUIRED_SETTINGS))('names a missing %s', (name) => {
        expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(`${name}: is required`);
    });

    test.for([
        ['DATABASE_URL', 'mysql://localhost/countersign'],
        ['JWT_SECRET', 'short'],
        ['SMTP_URL', 'mail.university.example'],
        ['MAIL_FROM', 'Countersign'],
        ['PUBLIC_URL', 'tasks.university.example'],
        ['ORG_TIME_ZONE', 'Europe/Atlantis'],
        ['ORG_TIME_ZONE', '+05:00'],
        ['PORT', 'eighty'],
        ['TRUST_PROXY', 'true'],
        ['CORS_ORIGINS', '*'],
        ['LOG_LEVEL', 'loud'],
    ])('names %s when it is %j', ([name, value]) => {
        expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name}: `);
    });
});
