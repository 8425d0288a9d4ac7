// SQL derived from Sequelize models, so that several tables are read or written in one round trip.
import { DataTypes } from 'sequelize';

export function memoizeByArgument(compute) {
    const results = new WeakMap();
    return (argument) => {
        if (!results.has(argument)) {
            results.set(argument, compute(argument));
        }
        return results.get(argument);
    };
}

/** Formats a timestamptz expression as `Date.prototype.toISOString` does. */
export function buildTimestampSql(expression) {
    return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A parenthesized list of constants from the source code, for `IN`. Never pass input. */
export function buildConstantListSql(constants) {
    return `(${constants.map((constant) => `'${constant}'`).join(', ')})`;
}

export function buildJsonArraySql(selectSql) {
    return `(SELECT coalesce(json_agg(item), '[]') FROM (${selectSql}) item)`;
}

/** Selects the attributes of `model` from the table `alias`, under their API names. */
export function buildColumnsSql(model, alias, excludedNames = []) {
    return Object.entries(model.getAttributes())
        .filter(([name]) => !excludedNames.includes(name))
        .map(([name, { field, type }]) => {
            const column = `${alias}."${field}"`;
            return `${type instanceof DataTypes.DATE ? buildTimestampSql(column) : column} AS "${name}"`;
        })
        .join(', ');
}

/** Inserts or updates the records in the JSON parameter `$upsert<Model>`. Each record must have every attribute. */
export function buildUpsertSql(model, conditionSql) {
    const attributes = Object.values(model.getAttributes());
    const listColumns = (selected) => selected.map(({ field }) => `"${field}"`).join(', ');
    const recordShape = attributes.map(({ fieldName, type }) => `"${fieldName}" ${type.toSql()}`).join(', ');
    const assignments = attributes
        .filter(({ primaryKey }) => !primaryKey)
        .map(({ field }) => `"${field}" = excluded."${field}"`);
    return `
        INSERT INTO ${model.getTableName()} (${listColumns(attributes)})
        SELECT * FROM json_to_recordset($upsert${model.name}) AS record(${recordShape}) WHERE ${conditionSql}
        ON CONFLICT (${listColumns(attributes.filter(({ primaryKey }) => primaryKey))})
        DO UPDATE SET ${assignments.join(', ')}`;
}
