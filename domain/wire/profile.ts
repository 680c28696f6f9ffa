import { z } from 'zod';
import { idSchema, someTraitsSchema, timestampSchema, traitSchema } from '../fields';
import { SHARE_ID } from '../shareCode';

export const shareIdSchema = z.string().regex(SHARE_ID);

/** What another user gets: the visible values, and nothing that names the account. */
export const publicProfileSchema = someTraitsSchema.extend({
  id: idSchema,
  updatedAt: timestampSchema,
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

/** A visible value that is left out has never been given; a blank one was cleared on purpose. */
export const ownProfileSchema = publicProfileSchema.extend({
  shareId: shareIdSchema,
  visibleFields: z.array(traitSchema),
});
export type OwnProfile = z.infer<typeof ownProfileSchema>;

/** `updatedAt` is that of the version which the update was based on. */
export const profileUpdateSchema = ownProfileSchema.omit({ id: true, shareId: true });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
