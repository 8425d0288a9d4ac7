import { DomainError } from '@countersign/domain/errors.js';

/** Maps are keyed by id, except where noted. A task holds its steps, stages, decisions, attachments and activity. */
export function createStore() {
    return {
        users: new Map(),
        departments: new Map(),
        tasks: new Map(),
        events: new Map(),
        notifications: new Map(),
        sessions: new Map(),
        // By token.
        refreshTokens: new Map(),
        // By email address: the latest invitation or reset code, which the real server would mail.
        codes: new Map(),
    };
}

export function listRecords(records, predicate = () => true) {
    return [...records.values()].filter(predicate);
}

export function getRecord(records, id, notFoundRefusal) {
    if (!records.has(id)) {
        throw new DomainError(notFoundRefusal);
    }
    return records.get(id);
}

export function deleteRecords(records, predicate) {
    for (const [key, record] of records) {
        if (predicate(record)) {
            records.delete(key);
        }
    }
}

// A cursor holds only the id of its page's first item, in a form that the real route's query schema accepts.
const encodeKeyCursor = (id) => `0_${id}`;
export const encodeNameCursor = (id) => `${id}.`;

export function buildPage(items, { limit, cursor }, encodeCursor = encodeKeyCursor) {
    const startIndex = cursor ? items.findIndex(({ id }) => encodeCursor(id) === cursor) : 0;
    const remainingItems = startIndex === -1 ? [] : items.slice(startIndex);
    const nextItem = remainingItems[limit];
    return { items: remainingItems.slice(0, limit), nextCursor: nextItem ? encodeCursor(nextItem.id) : null };
}

/** True if `record` has each defined value of `filters`. */
export function matchesFilters(record, filters) {
    return Object.entries(filters).every(([name, value]) => value === undefined || record[name] === value);
}
