import { eq } from 'drizzle-orm';
import { onlyRow, type Queries } from '../db/database';
import { users } from '../db/schema/users';
import { noSession } from '../http/errors';

export type User = typeof users.$inferSelect;

/** The id of the account with this verified address, which is created if there is none. */
export async function userIdForEmail(db: Queries, email: string, now: number): Promise<string> {
  const rows = await db
    .insert(users)
    .values({ email, createdAt: new Date(now) })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return onlyRow(rows).id;
}

/** Makes other writers of this account, and its deletion, wait for the transaction's end. */
export async function lockUser(tx: Queries, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw noSession();
  return user;
}
