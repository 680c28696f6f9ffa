import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Trait, Traits } from '../../../domain/fields';
import { instant } from './columns';
import { shareIds } from './shareIds';
import { userColumn } from './users';

export const profiles = pgTable('profiles', {
  ownerId: userColumn('owner_id').primaryKey(),
  /** What other users know the profile by. They never learn `ownerId`. */
  id: uuid('id').notNull().unique(),
  shareId: text('share_id')
    .notNull()
    .unique()
    .references(() => shareIds.id, { onDelete: 'cascade' }),
  visibleFields: text('visible_fields').array().$type<Trait[]>().notNull(),
  /** The visible values only. */
  traits: jsonb('traits').$type<Partial<Traits>>().notNull(),
  updatedAt: instant('updated_at').notNull(),
});
