import type { Database } from '../database/connect';

export async function findOrCreateUser(database: Database, email: string): Promise<string> {
  const user = await database
    .insertInto('users')
    .values({ email })
    // Doing nothing on a conflict would return no row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function userExists(database: Database, userId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user !== undefined;
}

/**
 * Makes one user's joins, leaves, incoming plans and deletion take turns, until the transaction
 * ends. Gives false if the account is gone.
 */
export async function lockUser(transaction: Database, userId: string): Promise<boolean> {
  const locked = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return locked.length > 0;
}

/** The user's links, plans and shared items go with them. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
