// The cursor of a list that is ordered by a timestamp and then by id. It identifies the first row of its page.
export const TIME_CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function encodeTimeCursor(timestamp, id) {
    return `${Date.parse(timestamp)}_${id}`;
}

export function decodeTimeCursor(cursor) {
    const [timeMs, cursorId] = cursor.split('_');
    return { cursorTime: new Date(Number(timeMs)).toISOString(), cursorId };
}

/** Builds `{ items, nextCursor }` from `rows`, which hold more than `limit` rows if another page follows. */
export function buildTimePage(rows, limit, timestampName) {
    const nextRow = rows[limit];
    const nextCursor = nextRow ? encodeTimeCursor(nextRow[timestampName], nextRow.id) : null;
    return { items: rows.slice(0, limit), nextCursor };
}
