const ACCOUNT_SQL = `
    SELECT u.id, u.auth_id AS "authId", u.full_name AS "fullName", u.email, u.role, u.active,
        a.password_hash AS "passwordHash"
    FROM users u JOIN accounts a ON a.id = u.auth_id`;

/** Returns the user with their `passwordHash`, or null. */
export function findAccountByEmail({ database }, email) {
    return database.queryRow(`${ACCOUNT_SQL} WHERE u.email = $email`, { email });
}

export function findAccountByUserId({ database }, userId) {
    return database.queryRow(`${ACCOUNT_SQL} WHERE u.id = $userId`, { userId });
}

/** Serializes changes to an account's password, codes and sessions. Returns its current `{ passwordHash }`. */
export function lockAccount({ database }, accountId) {
    const sql = 'SELECT password_hash AS "passwordHash" FROM accounts WHERE id = $accountId FOR NO KEY UPDATE';
    return database.queryRow(sql, { accountId });
}
