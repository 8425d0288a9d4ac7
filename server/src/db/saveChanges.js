import { encodeMessages, PUBLISH_SQL } from '../live/messages.js';
import { buildUpsertSql } from './modelSql.js';
import { markPrepared } from './preparedStatements.js';

/**
 * Writes records of several models and publishes live messages, in one statement.
 * `upserts` is `[{ model, records }]` and `deletions` is `[{ model, ids }]`, with each model at most once.
 */
export async function saveChanges({ database }, { upserts, deletions = [], messages }) {
    const bind = { payloads: encodeMessages(messages) };
    const clauses = [];
    for (const { model, records } of upserts.filter((upsert) => upsert.records.length > 0)) {
        clauses.push(`upsert${model.name} AS (${buildUpsertSql(model)})`);
        bind[`upsert${model.name}`] = JSON.stringify(records);
    }
    for (const { model, ids } of deletions.filter((deletion) => deletion.ids.length > 0)) {
        const name = `delete${model.name}`;
        clauses.push(`${name} AS (DELETE FROM ${model.getTableName()} WHERE id = ANY($${name}))`);
        bind[name] = ids;
    }
    const withSql = clauses.length > 0 ? `WITH ${clauses.join(', ')} ` : '';
    await database.queryRows(markPrepared(withSql + PUBLISH_SQL), bind);
}
