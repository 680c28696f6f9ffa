import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinkedProfile } from '../../../../domain/wire/exchange';
import { Button, Columns, ListRow, TextButton } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { colors, sizes, space } from '../../../theme';
import ExistingPicker from './preview/ExistingPicker';
import { useLinkExisting } from './preview/useLinkExisting';
import { useNewcomer } from './useNewcomer';

interface Props {
  profile: LinkedProfile;
  /** Has the screen's one filled button. */
  leading: boolean;
}

export default function AddedYouEntry({ profile, leading }: Props): ReactElement {
  const { actions, exchange } = useStrings();
  const words = exchange.addedYou;
  const { links } = useAccount();
  const { name, occasion, meeting, lookAlikes, preview, add, remove } = useNewcomer(profile);
  const linkExisting = useLinkExisting((intoId) => links.befriend(profile, { intoId, meeting }));
  const [picking, setPicking] = useState(false);
  const [lookAlike] = lookAlikes;

  return (
    <View role="group" aria-label={name}>
      <ListRow
        clipped
        chevron
        avatar={profile.nickname ?? ''}
        title={name}
        subtitle={occasion}
        detail={lookAlike && words.mayBe(lookAlike.nickname)}
        onPress={preview}
      />
      <View style={styles.actions}>
        <Columns gap="sm">
          <Button
            variant={leading ? 'primary' : 'tinted'}
            title={actions.add}
            label={words.add(name)}
            onPress={add}
          />
          <Button
            variant="secondary"
            title={exchange.remove.title}
            label={words.removeNamed(name)}
            onPress={remove}
          />
        </Columns>
        <TextButton
          icon="git-merge-outline"
          tone={lookAlike ? 'accent' : 'secondary'}
          title={exchange.preview.mergeInto}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && (
        <ExistingPicker
          kind="friends"
          likely={lookAlikes}
          onPick={linkExisting}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the row's divider, and draws one beneath the buttons instead.
  actions: {
    marginTop: -sizes.border,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    gap: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
});
