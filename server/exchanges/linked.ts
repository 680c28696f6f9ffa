import { eq, sql } from 'drizzle-orm';
import type { Traits } from '../../domain/fields';
import { asLinked, newsCutoff } from '../../domain/serving/linked';
import type { LinkedReply } from '../../domain/wire/exchange';
import type { Services } from '../context';
import { exchanges } from '../db/schema/exchanges';
import { profiles } from '../db/schema/profiles';

export async function readLinked(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
  since?: string,
): Promise<LinkedReply> {
  const now = clock.now();
  const isNews = sql`greatest(${profiles.updatedAt}, ${exchanges.createdAt}) > ${newsCutoff(since, now)}`;
  const links = await db
    .select({
      id: profiles.id,
      updatedAt: profiles.updatedAt,
      linkedAt: exchanges.createdAt,
      traits: sql<Partial<Traits> | null>`case when ${isNews} then ${profiles.traits} end`,
    })
    .from(exchanges)
    .innerJoin(profiles, eq(profiles.ownerId, exchanges.peerId))
    .where(eq(exchanges.ownerId, userId))
    .orderBy(exchanges.createdAt, profiles.id);
  return {
    syncedAt: new Date(now).toISOString(),
    linkedIds: links.map(({ id }) => id),
    profiles: links.flatMap(({ id, updatedAt, traits, linkedAt }) =>
      traits ? [asLinked({ id, updatedAt, traits }, linkedAt)] : [],
    ),
  };
}
