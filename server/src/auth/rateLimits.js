import { createHash } from 'node:crypto';
import { DomainError } from '@countersign/domain/errors.js';
import { formatCount } from '@countersign/domain/text.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

export const RATE_LIMITS = {
    passwordFailures: { maxCount: 10, windowSeconds: 15 * 60 },
    resetRequests: { maxCount: 200, windowSeconds: 15 * 60 },
    resetMails: { maxCount: 3, windowSeconds: 60 * 60 },
};

function createRateLimitError({ msBeforeNext }) {
    const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
    const message = `Too many attempts. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`;
    return new DomainError({ kind: 'rateLimited', code: 'too_many_attempts', message, retryAfterSeconds });
}

/** Bounds the key's length, and keeps addresses out of the table. */
function hashKey(keyParts) {
    return createHash('sha256').update(JSON.stringify(keyParts)).digest('base64url');
}

function createRateLimit(sequelize, name, { maxCount, windowSeconds }) {
    const limiter = new RateLimiterPostgres({
        storeClient: sequelize,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
    });

    return {
        async assertAvailable(keyParts) {
            const usage = await limiter.get(hashKey(keyParts));
            if (usage?.remainingPoints === 0) {
                throw createRateLimitError(usage);
            }
        },
        /** Counts one attempt, and throws if it exceeds the limit. */
        async consumeAttempt(keyParts) {
            const usage = await limiter.penalty(hashKey(keyParts));
            if (usage.consumedPoints > maxCount) {
                throw createRateLimitError(usage);
            }
        },
        /** Counts one attempt, and returns whether it is within the limit. */
        async tryConsumeAttempt(keyParts) {
            const usage = await limiter.penalty(hashKey(keyParts));
            return usage.consumedPoints <= maxCount;
        },
        resetCount: (keyParts) => limiter.delete(hashKey(keyParts)),
    };
}

/** Counters shared by all servers. Each call takes its own pool connection, so call them outside transactions. */
export function createRateLimits(sequelize) {
    return Object.fromEntries(
        Object.entries(RATE_LIMITS).map(([name, options]) => [name, createRateLimit(sequelize, name, options)]),
    );
}

export async function deleteExpiredRateLimits({ database, getNow }) {
    await database.queryRows('DELETE FROM rate_limits WHERE expire <= $nowMs', { nowMs: Date.parse(getNow()) });
}
