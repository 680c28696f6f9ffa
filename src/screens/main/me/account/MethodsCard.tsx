import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { SignInMethods } from '../../../../../domain/wire/account';
import {
  PROVIDER_TITLES,
  type ProviderName,
  type SignInMethod,
} from '../../../../../domain/wire/social';
import { Banner, Button, Card, IconButton, ListRow, useConfirm } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useMethodChanges } from '../../../../hooks/useSignInMethods';
import type { StackNavigation } from '../../../../navigation/types';
import { METHOD_ICONS } from '../../../auth/methodIcons';
import { useAttempt } from '../../../auth/useAttempt';

interface Props {
  methods: SignInMethods;
  offered: readonly ProviderName[];
}

export default function MethodsCard({ methods, offered }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const {
    account: { methods: words },
    actions,
    fields,
  } = useStrings();
  const { attachProvider, detach } = useMethodChanges();
  const { attempt, busy, failure } = useAttempt();
  const confirm = useConfirm();

  const listed: SignInMethod[] = ['email', ...offered];
  const attached = listed.filter((method) =>
    method === 'email' ? methods.email : methods.providers.includes(method),
  );
  const titleOf = (method: SignInMethod): string =>
    method === 'email' ? fields.email : PROVIDER_TITLES[method];

  async function add(method: SignInMethod): Promise<void> {
    if (method === 'email') navigation.navigate('AttachEmail');
    else if (!busy) await attempt(() => attachProvider(method));
  }

  async function remove(method: SignInMethod): Promise<void> {
    const sure = await confirm({
      title: words.detachQuestion(titleOf(method)),
      message: words.remaining(attached.filter((other) => other !== method).map(titleOf)),
      choices: [{ value: true, title: words.detach, variant: 'danger' }],
    });
    if (sure) await attempt(() => detach(method));
  }

  function controlOf(method: SignInMethod): ReactElement | undefined {
    const name = titleOf(method);
    if (!attached.includes(method)) {
      return (
        <Button
          compact
          variant="tinted"
          title={actions.add}
          label={words.attachOne(name)}
          onPress={() => add(method)}
        />
      );
    }
    if (attached.length === 1) return undefined;
    return (
      <IconButton
        variant="bare"
        icon="remove-circle-outline"
        label={words.detachOne(name)}
        onPress={() => remove(method)}
      />
    );
  }

  return (
    <>
      {failure ? <Banner tint="danger" message={failure} /> : null}
      <Card rows>
        {listed.map((method) => (
          <ListRow
            key={method}
            icon={METHOD_ICONS[method]}
            title={titleOf(method)}
            control={controlOf(method)}
            {...(attached.includes(method)
              ? { tint: 'good', subtitle: method === 'email' ? methods.email : words.attached }
              : { tint: 'neutral' })}
          />
        ))}
      </Card>
    </>
  );
}
