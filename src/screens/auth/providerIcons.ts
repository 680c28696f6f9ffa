import type { ProviderName } from '../../../domain/wire/social';
import type { IconName } from '../../components/ui';

export const PROVIDER_ICONS: Record<ProviderName, IconName> = {
  apple: 'logo-apple',
  google: 'logo-google',
  line: 'chatbubble',
};
