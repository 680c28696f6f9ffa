import { z } from 'zod';
import { optional } from '../fields';
import { ownProfileSchema } from './profile';

export const CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/\s/g, '').toLowerCase())
  .pipe(z.email('invalidEmail').max(254, 'invalidEmail'));

export function normalizeCode(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s-]/g, '');
}

const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalidCode');

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: optional(z.string().max(35)),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const emailSignInSchema = z.object({ email: emailSchema, code: codeSchema });

/** The single-use ticket that a social sign-in hands back, with the PKCE verifier it is bound to. */
export const ticketSchema = z.object({
  ticket: z.string().min(1).max(200),
  verifier: z.string().min(1).max(200),
});
export type Ticket = z.infer<typeof ticketSchema>;

export type SignInRequest = z.infer<typeof emailSignInSchema> | Ticket;

export const signInReplySchema = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
  profile: ownProfileSchema,
});
export type SignInReply = z.infer<typeof signInReplySchema>;
