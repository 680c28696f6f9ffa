import type { Connect } from '../../src/api';
import type { EmailedCode, ReadCodes } from './setup';

/** Asks for a sign-in code and reads it from the inbox, where it is by the time the API answers. */
export async function freshCode(
  connect: Connect,
  readCodes: ReadCodes,
  email: string,
): Promise<EmailedCode> {
  await connect().auth.requestCode({ email });
  const newest = (await readCodes()).find((each) => each.email === email);
  if (!newest) throw new Error(`No code for ${email} reached the inbox.`);
  return newest;
}
