import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { PROVIDERS } from '../../../domain/wire/social';
import { instant } from './columns';
import { userColumn } from './users';

/** A person at a provider. Their address there may change; their subject never does. */
export const identities = pgTable(
  'identities',
  {
    provider: text('provider', { enum: PROVIDERS }).notNull(),
    subject: text('subject').notNull(),
    userId: userColumn('user_id'),
    /** Of no use without the client secret, which the database doesn't hold. */
    grant: text('refresh_token'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

/** A sign-in that is with the provider. Apple's answer carries no cookie, so it is kept here. */
export const socialAttempts = pgTable('social_attempts', {
  stateHash: text('state_hash').primaryKey(),
  provider: text('provider', { enum: PROVIDERS }).notNull(),
  nonce: text('nonce').notNull(),
  /** Ours, towards the provider. */
  codeVerifier: text('code_verifier').notNull(),
  /** The app's, towards us. */
  challenge: text('challenge').notNull(),
  returnUrl: text('return_url').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

/** A checked identity, waiting for the app that asked for it. No account is touched until then. */
export const socialTickets = pgTable('social_tickets', {
  ticketHash: text('ticket_hash').primaryKey(),
  challenge: text('challenge').notNull(),
  provider: text('provider', { enum: PROVIDERS }).notNull(),
  subject: text('subject').notNull(),
  email: text('email'),
  grant: text('refresh_token'),
  expiresAt: instant('expires_at').notNull(),
});
