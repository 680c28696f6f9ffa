import type { SignInMethod } from '../../../domain/wire/social';
import type { IconName } from '../../components/ui';

export const METHOD_ICONS: Record<SignInMethod, IconName> = {
  email: 'mail-outline',
  apple: 'logo-apple',
  google: 'logo-google',
  line: 'chatbubble',
};
