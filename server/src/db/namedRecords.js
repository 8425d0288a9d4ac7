// Users and departments are searched, sorted and paged by their `search_name` column.
import { getSearchName } from '@countersign/domain/people/names.js';
import { DataTypes } from 'sequelize';

/** The model attributes `attributeName` and `searchName`. Setting the first derives the second. */
export function defineNameAttributes(attributeName) {
    return {
        [attributeName]: {
            type: DataTypes.TEXT,
            set(name) {
                this.setDataValue(attributeName, name);
                this.setDataValue('searchName', getSearchName(name));
            },
        },
        searchName: DataTypes.TEXT,
    };
}

function encodeCursor({ id, searchName }) {
    return `${id}.${Buffer.from(searchName).toString('base64url')}`;
}

function decodeCursor(cursor) {
    const [cursorId, encodedName] = cursor.split('.');
    return { cursorId, cursorName: Buffer.from(encodedName, 'base64url').toString().replaceAll('\0', '') };
}

/** Returns a page in name order. `alias` names the table in `from` that is paged. A cursor names a page's first row. */
export async function queryPageByName({ database }, { columns, from, alias, conditions = [], bind, limit, cursor }) {
    const sortKeySql = `${alias}.search_name, ${alias}.id`;
    const cursorCondition = cursor ? `(${sortKeySql}) >= ($cursorName, $cursorId)` : 'true';
    const rows = await database.queryRows(
        `SELECT ${columns}, ${alias}.search_name AS "searchName" FROM ${from}
        WHERE ${[...conditions, cursorCondition].map((condition) => `(${condition})`).join(' AND ')}
        ORDER BY ${sortKeySql} LIMIT $rowCount`,
        { ...bind, ...(cursor && decodeCursor(cursor)), rowCount: limit + 1 },
    );
    return {
        items: rows.slice(0, limit).map(({ searchName, ...item }) => item),
        nextCursor: rows.length > limit ? encodeCursor(rows[limit]) : null,
    };
}
