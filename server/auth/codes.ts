import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { pickLanguage } from '../../domain/language';
import { drawSignInCode } from '../../domain/serving/codes';
import type { CodeRequest } from '../../domain/wire/auth';
import type { Services } from '../context';
import { inTransaction } from '../db/database';
import { signInCodes } from '../db/schema/auth';
import { HttpError } from '../http/errors';
import { refund, spend } from '../limits/rates';
import { CODE_MAIL } from '../mail/codeMail';
import { hashOf } from '../secrets';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
/** Counted per address and not per code, so that a resend doesn't reset them. */
const FAILURE_RATES = ['wrongCodesPerEmail', 'dailyWrongCodesPerEmail'] as const;

function codeHashOf(email: string, code: string): string {
  return hashOf(`${code} ${email}`);
}

/** Mails a new code. It replaces the last one only once the mail server has taken it. */
export async function sendCode(
  services: Services,
  { email, locale = '' }: CodeRequest,
): Promise<void> {
  const { db, mailer, clock } = services;
  await spend(services, 'codesPerEmail', email);
  const code = drawSignInCode(randomInt);
  try {
    await mailer.send({ to: email, ...CODE_MAIL[pickLanguage([locale])](code, CODE_MINUTES) });
  } catch (cause) {
    await refund(services, 'codesPerEmail', email);
    throw new HttpError(503, 'mail_unavailable', 'The code could not be sent. Try again.', {
      cause,
    });
  }
  const fresh = {
    codeHash: codeHashOf(email, code),
    triesLeft: CODE_TRIES,
    expiresAt: addMinutes(clock.now(), CODE_MINUTES),
  };
  await db
    .insert(signInCodes)
    .values({ emailHash: hashOf(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
}

/** Uses the code up, or throws. Tries take turns on the code's row, so none goes uncounted. */
export async function redeemCode(services: Services, email: string, code: string): Promise<void> {
  const ofEmail = eq(signInCodes.emailHash, hashOf(email));
  const isRight = await inTransaction(services.db, async (tx) => {
    const [sent] = await tx
      .select()
      .from(signInCodes)
      .where(
        and(
          ofEmail,
          gt(signInCodes.triesLeft, 0),
          gt(signInCodes.expiresAt, new Date(services.clock.now())),
        ),
      )
      .for('update');
    if (!sent) return false;

    const meter = { ...services, db: tx };
    for (const rate of FAILURE_RATES) await spend(meter, rate, email);
    if (sent.codeHash !== codeHashOf(email, code)) {
      await tx
        .update(signInCodes)
        .set({ triesLeft: sent.triesLeft - 1 })
        .where(ofEmail);
      return false;
    }
    for (const rate of FAILURE_RATES) await refund(meter, rate, email);
    await tx.delete(signInCodes).where(ofEmail);
    return true;
  });
  if (!isRight) throw new HttpError(400, 'wrong_code', 'The code is wrong or has expired.');
}
