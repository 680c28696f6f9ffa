import { z } from 'zod';

export const PROVIDERS = ['apple', 'google', 'line'] as const;
export const providerSchema = z.enum(PROVIDERS);
export type ProviderName = z.infer<typeof providerSchema>;

export const PROVIDER_TITLES: Record<ProviderName, string> = {
  apple: 'Apple',
  google: 'Google',
  line: 'LINE',
};

export const signInMethodSchema = z.enum(['email', ...PROVIDERS]);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

/** A provider that a newer server knows and this app doesn't is left out. */
export const providerListSchema = z
  .array(z.string())
  .transform((names) => PROVIDERS.filter((name) => names.includes(name)));

export const providersReplySchema = z.object({ providers: providerListSchema });

export const socialStartSchema = z.object({
  provider: providerSchema,
  /** The app's PKCE challenge (S256). The ticket is bound to it. */
  challenge: z.base64url().length(43),
  returnUrl: z.string().max(500),
});
export type SocialStart = z.infer<typeof socialStartSchema>;

export const socialStartReplySchema = z.object({ url: z.url({ protocol: /^https?$/ }) });

/** The query that the browser brings back to the app. */
export type SocialOutcome = { ticket: string } | { error: 'cancelled' | 'failed' };
