import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors, tones } from '../../../theme';
import { usePress } from '../controls/usePress';

interface Props extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  /** The spinner shows until this settles. */
  onRefresh(): Promise<unknown>;
}

/** For a list's `refreshControl`. Android hands it the list as a child, among the other props. */
export default function PullToRefresh({ onRefresh, ...rest }: Props): ReactElement {
  const { press, running } = usePress(onRefresh);
  return (
    <RefreshControl
      refreshing={running}
      onRefresh={press}
      tintColor={tones.accent}
      colors={[tones.accent]}
      progressBackgroundColor={colors.sheet}
      {...rest}
    />
  );
}
