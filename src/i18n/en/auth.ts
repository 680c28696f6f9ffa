const TRY_AGAIN = 'Sign-in didn’t work. Try again.';

export const auth = {
  emailHint: 'No password needed. New here? This creates your account.',
  sendCode: 'Email me a code',
  or: 'or',
  continueWith: (provider: string): string => `Continue with ${provider}`,
  lastUsed: 'Last used',
  providersUnknown: 'Any other ways to sign in will show here once you’re connected.',
  accountDeleted: 'Your account has been deleted.',
  codeTitle: 'Check your email',
  codeSentTo: 'We sent a six-digit code to',
  code: 'Code',
  codeHint: 'It works for ten minutes. Not there? Look in your spam folder.',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: (seconds: number): string => `You can ask for a new code in ${seconds} s`,
  resent: 'A new code is on its way.',
  /** By the server's error code. */
  refusals: {
    wrong_code: 'That code is wrong or has expired. Try again, or ask for a new one.',
    mail_unavailable: 'The code couldn’t be sent. Try again in a moment.',
    wrong_ticket: TRY_AGAIN,
    provider_unavailable: TRY_AGAIN,
    method_in_use:
      'That already opens another Najimi account. Sign in with it, and remove it there or delete that account first.',
    last_method: 'This is your only way to sign in. Add another one first.',
    has_email: 'This account already has an email address.',
  },
};
