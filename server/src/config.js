import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import * as z from 'zod';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const MIN_SECRET_LENGTH = 32;

export class ConfigError extends Error {}

function isAcceptedBy(consume) {
    return (value) => {
        try {
            consume(value);
            return true;
        } catch {
            return false;
        }
    };
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const environmentSchema = z.object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgresql:// URL' }),
    JWT_SECRET: z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().regex(/[^\s@<]+@[^\s@>]+/, 'must contain an email address'),
    PUBLIC_URL: httpUrlSchema,
    STORAGE_DIR: z.string(),
    ORG_TIME_ZONE: z
        .string()
        // Intl and PostgreSQL read a bare offset with opposite signs.
        .regex(/^[a-z]/i, { error: 'must be a zone name, not an offset', abort: true })
        .refine(
            isAcceptedBy((timeZone) => new Intl.DateTimeFormat('en', { timeZone })),
            'must be an IANA time zone such as Europe/Berlin',
        ),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    ORG_NAME: z.string().default('Countersign'),
    TRUST_PROXY: z
        .string()
        .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
        .refine(
            isAcceptedBy((value) => express().set('trust proxy', value)),
            'must be a hop count, or a comma-separated list of addresses, subnets or "loopback"',
        )
        .optional(),
    CORS_ORIGINS: z
        .string()
        .transform((value) => value.split(',').map((origin) => origin.trim()))
        .pipe(z.array(httpUrlSchema))
        .default([]),
    SENTRY_DSN: httpUrlSchema.optional(),
    LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

/** Reads the settings from `environment`, or throws a ConfigError that names each missing or invalid one. */
export function parseConfig(environment) {
    const definedValues = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    const { data: settings, error } = environmentSchema.safeParse(definedValues);
    if (error) {
        const lines = error.issues.map(({ path: [name], message }) =>
            name in definedValues ? `${name}: ${message}` : `${name}: is required`,
        );
        throw new ConfigError(`Invalid settings:\n  ${lines.join('\n  ')}`);
    }
    return {
        databaseUrl: settings.DATABASE_URL,
        jwtSecret: settings.JWT_SECRET,
        smtpUrl: settings.SMTP_URL,
        mailFrom: settings.MAIL_FROM,
        publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
        storageDirectory: path.resolve(settings.STORAGE_DIR),
        webDirectory: WEB_DIRECTORY,
        timeZone: settings.ORG_TIME_ZONE,
        organizationName: settings.ORG_NAME,
        port: settings.PORT,
        host: settings.HOST,
        trustProxy: settings.TRUST_PROXY ?? false,
        corsOrigins: settings.CORS_ORIGINS.map((url) => new URL(url).origin),
        sentryOrigin: settings.SENTRY_DSN && new URL(settings.SENTRY_DSN).origin,
        logLevel: settings.LOG_LEVEL,
    };
}
