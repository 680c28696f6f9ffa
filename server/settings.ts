import express from 'express';
import { z } from 'zod';

export const databaseUrlSchema = z
  .string('is needed, such as postgres://user:password@host:5432/najimi')
  .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
  .refine(URL.canParse, 'must be a URL. Percent-encode any # / ? or @ in the password.');

const PORT_PROBLEM = 'must be a port number';

/** Express throws for a string that isn't a list of addresses, "true" included. */
function isValidTrustProxy(value: number | string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@host:465' }),
  MAIL_FROM: z
    .string('is needed, such as Najimi <hello@example.com>')
    .includes('@', 'must hold an email address'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be where phones reach this server, such as https://api.example.com',
    })
    .transform((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce
    .number(PORT_PROBLEM)
    .int(PORT_PROBLEM)
    .min(0, PORT_PROBLEM)
    .max(65_535, PORT_PROBLEM)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  // Trusting every hop would let a caller choose the address that its limits are counted for.
  TRUST_PROXY: z
    .string()
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .refine(isValidTrustProxy, 'must be the number of proxies, or their addresses')
    .default(0),
});

/** Reads settings from the environment, or throws one error that names every bad one. */
export function readSettings<T>(schema: z.ZodType<T>, env: Record<string, string | undefined>): T {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
  );
}
