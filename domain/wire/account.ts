import { z } from 'zod';
import { optional, timestampSchema } from '../fields';
import { providerListSchema } from './social';

/** The ways into an account. */
export const signInMethodsSchema = z.object({
  email: optional(z.string()),
  providers: providerListSchema,
});
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const exportLinkSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  expiresAt: timestampSchema,
});
export type ExportLink = z.infer<typeof exportLinkSchema>;
