import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import { publicProfileSchema } from './profile';

export const exchangeRequestSchema = z.object({ shareId: z.string().max(100) });

export const linkedProfileSchema = publicProfileSchema.extend({ linkedAt: timestampSchema });
export type LinkedProfile = z.infer<typeof linkedProfileSchema>;

export const linkedReplySchema = z.object({
  syncedAt: timestampSchema,
  linkedIds: z.array(idSchema),
  profiles: z.array(linkedProfileSchema),
});
export type LinkedReply = z.infer<typeof linkedReplySchema>;
