import { isNull } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  point,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { VENUE_CATEGORIES } from '../../../domain/wire/venue';
import type { Listing, SourceKind } from '../../venues/import/listing';
import { instant } from './columns';

/** What searches read. Each row is worked out from the listings that have its `place_id`. */
export const venues = pgTable(
  'venues',
  {
    placeId: uuid('place_id').primaryKey(),
    lat: doublePrecision('lat'),
    lng: doublePrecision('lng'),
    mapPoint: point('map_point'),
    searchText: text('search_text').notNull(),
    bigrams: integer('bigrams').array().notNull(),
    category: text('category', { enum: VENUE_CATEGORIES }).notNull(),
    name: text('name').notNull(),
    reading: text('reading').notNull(),
    address: text('address').notNull(),
    phone: text('phone').notNull(),
  },
  (table) => [
    index('venues_map_point').using('gist', table.mapPoint),
    index('venues_bigrams').using('gin', table.bigrams),
    index('venues_without_position').on(table.placeId).where(isNull(table.lat)),
  ],
);

/** An imported file, at its latest edition. */
export const venueSources = pgTable('venue_sources', {
  id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
  kind: text('kind').$type<SourceKind>().notNull(),
  fileName: text('file_name').notNull(),
  path: text('path').notNull().default(''),
  credit: text('credit').notNull(),
  licence: text('licence').notNull(),
  changedAt: instant('changed_at').notNull(),
});

/**
 * What each source says of each venue. Only the importer writes here, one file at a time, so the
 * table does without foreign keys, which would be checked a million times an import.
 */
export const venueListings = pgTable(
  'venue_listings',
  {
    sourceId: integer('source_id').notNull(),
    placeId: uuid('place_id').notNull(),
    fingerprint: uuid('fingerprint').notNull(),
    identity: uuid('identity').notNull(),
    lat: doublePrecision('lat'),
    lng: doublePrecision('lng'),
    area: text('area').notNull(),
    category: text('category').notNull(),
    plot: text('plot').notNull(),
    phone: text('phone').notNull(),
    listing: json('listing').$type<Listing>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.fingerprint] }),
    index('venue_listings_place').on(table.placeId),
  ],
);
