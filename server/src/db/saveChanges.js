import { ENQUEUE_SQL } from '../jobs/queue.js';
import { encodeMessages, PUBLISH_SQL } from '../live/messages.js';
import { buildUpsertSql } from './modelSql.js';
import { markPrepared } from './preparedStatements.js';

const IS_MET_SQL = '(SELECT is_met FROM precondition)';

const statementsByKey = new Map();

function buildStatement(preconditionSql, upserts, deletions) {
    const clauses = [
        `precondition AS MATERIALIZED (SELECT ${preconditionSql} AS is_met)`,
        ...upserts.map(({ model }) => `upsert${model.name} AS (${buildUpsertSql(model, IS_MET_SQL)})`),
        ...deletions.map(
            ({ model }) => `delete${model.name} AS (
                DELETE FROM ${model.getTableName()} WHERE id = ANY($delete${model.name}) AND ${IS_MET_SQL})`,
        ),
    ];
    return markPrepared(`
        WITH ${clauses.join(', ')}
        SELECT ${IS_MET_SQL} AS "isSaved", (${PUBLISH_SQL} WHERE ${IS_MET_SQL}), (${ENQUEUE_SQL} WHERE ${IS_MET_SQL})`);
}

/**
 * Writes records of several models, queues jobs and publishes live messages, in one statement and so atomically.
 * Does nothing and returns false unless `precondition` (`{ sql, bind }`) holds.
 *
 * `upserts` is `[{ model, records }]` and `deletions` is `[{ model, ids }]`, with each model at most once.
 * `jobs` is `[{ name, payload }]`.
 */
export async function saveChanges({ database }, changes) {
    const { precondition = { sql: 'true' }, jobs = [], messages } = changes;
    const upserts = changes.upserts.filter(({ records }) => records.length > 0);
    const deletions = changes.deletions?.filter(({ ids }) => ids.length > 0) ?? [];

    const bind = { jobs: JSON.stringify(jobs), payloads: encodeMessages(messages), ...precondition.bind };
    for (const { model, records } of upserts) {
        bind[`upsert${model.name}`] = JSON.stringify(records);
    }
    for (const { model, ids } of deletions) {
        bind[`delete${model.name}`] = ids;
    }

    const statementKey = `${precondition.sql} ${Object.keys(bind)}`;
    if (!statementsByKey.has(statementKey)) {
        statementsByKey.set(statementKey, buildStatement(precondition.sql, upserts, deletions));
    }
    const { isSaved } = await database.queryRow(statementsByKey.get(statementKey), bind);
    return isSaved;
}
