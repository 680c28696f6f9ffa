import type { ComponentProps, ReactElement } from 'react';
import type { SignInMethods } from '../../../../../domain/wire/account';
import { PROVIDER_TITLES, type ProviderName } from '../../../../../domain/wire/social';
import { Badge, Banner, Button, Card, ListRow } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { PROVIDER_ICONS } from '../../../auth/providerIcons';
import { useAttempt } from '../../../auth/useAttempt';

interface Props {
  attached: SignInMethods;
  offered: readonly ProviderName[];
  onAttachEmail(): void;
  onAttachProvider(provider: ProviderName): Promise<unknown>;
}

export default function MethodsCard({
  attached,
  offered,
  onAttachEmail,
  onAttachProvider,
}: Props): ReactElement {
  const { account, actions, fields } = useStrings();
  const { attempt, busy, failure } = useAttempt();

  function rowFor(
    title: string,
    isAttached: boolean,
    attach: () => unknown,
  ): ComponentProps<typeof ListRow> {
    if (isAttached) return { title, trailing: <Badge title={account.methods.attached} /> };
    const label = account.methods.attach(title);
    return {
      title,
      tint: 'neutral',
      control: (
        <Button compact variant="tinted" title={actions.add} label={label} onPress={attach} />
      ),
    };
  }

  return (
    <>
      {failure ? <Banner tint="danger" message={failure} /> : null}
      <Card rows>
        <ListRow
          icon="mail-outline"
          subtitle={attached.email}
          {...rowFor(fields.email, Boolean(attached.email), onAttachEmail)}
        />
        {offered.map((provider) => (
          <ListRow
            key={provider}
            icon={PROVIDER_ICONS[provider]}
            {...rowFor(
              PROVIDER_TITLES[provider],
              attached.providers.includes(provider),
              () => busy || attempt(() => onAttachProvider(provider)),
            )}
          />
        ))}
      </Card>
    </>
  );
}
