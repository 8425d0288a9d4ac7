import pg from 'pg';

const PREPARE_MARKER = '/* prepared */ ';
const statementNames = new Map();

/**
 * Marks a frequent statement so that each connection plans it once. Sequelize has no option for this.
 * `sql` must come from a bounded set of texts, with all values bound.
 */
export function markPrepared(sql) {
    return PREPARE_MARKER + sql;
}

function getStatementName(sql) {
    if (!statementNames.has(sql)) {
        statementNames.set(sql, `statement_${statementNames.size}`);
    }
    return statementNames.get(sql);
}

class PreparingClient extends pg.Client {
    query(statement, ...rest) {
        const isMarked = typeof statement === 'string' && statement.startsWith(PREPARE_MARKER);
        return super.query(isMarked ? { name: getStatementName(statement), text: statement } : statement, ...rest);
    }
}

/** For Sequelize's `dialectModule` option. */
export const preparingDriver = { ...pg, Client: PreparingClient };
