import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../../theme';
import Icon from '../text/Icon';
import Text from '../text/Text';
import type { Action } from './action';
import Touchable from './Touchable';

interface Props extends Action {
  preset?: 'smallStrong' | 'label';
  tone?: Tone;
  disabled?: boolean;
}

export default function TextButton({
  title,
  icon,
  label = title,
  preset = 'smallStrong',
  tone = 'accent',
  ...rest
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      {icon && <Icon name={icon} size="small" tone={tone} />}
      <Text preset={preset} tone={tone} centered>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
});
