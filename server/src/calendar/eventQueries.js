import { CALENDAR_REFUSALS } from '@countersign/domain/calendar/refusals.js';
import { DomainError } from '@countersign/domain/errors.js';
import { getDayStart, shiftDate } from '@countersign/domain/periods.js';
import { buildTimePage, decodeTimeCursor } from '@countersign/domain/timeCursor.js';
import { buildColumnsSql } from '../db/modelSql.js';

/** Selects the events `e` that overlap [$startsAt, $endsAt). A null bound leaves that side open. */
export function buildEventsInRangeSql(models) {
    return `
        SELECT ${buildColumnsSql(models.Event, 'e')} FROM events e
        WHERE tstzrange(e.starts_at, e.ends_at) && tstzrange($startsAt, $endsAt)`;
}

export async function listEvents({ config, database, models }, { from, to, limit, cursor }) {
    const sql = `
        ${buildEventsInRangeSql(models)} ${cursor ? 'AND (e.starts_at, e.id) >= ($cursorTime, $cursorId)' : ''}
        ORDER BY e.starts_at, e.id LIMIT $rowCount`;
    const rows = await database.queryRows(sql, {
        startsAt: from ? getDayStart(from, config.timeZone) : null,
        endsAt: to ? getDayStart(shiftDate(to, 'day', 1), config.timeZone) : null,
        rowCount: limit + 1,
        ...(cursor && decodeTimeCursor(cursor)),
    });
    return buildTimePage(rows, limit, 'startsAt');
}

/** Returns the event, or null. */
export function findEvent({ database, models }, eventId) {
    const sql = `SELECT ${buildColumnsSql(models.Event, 'e')} FROM events e WHERE e.id = $eventId`;
    return database.queryRow(sql, { eventId });
}

export async function getEvent(context, eventId) {
    const event = await findEvent(context, eventId);
    if (!event) {
        throw new DomainError(CALENDAR_REFUSALS.eventNotFound);
    }
    return event;
}
