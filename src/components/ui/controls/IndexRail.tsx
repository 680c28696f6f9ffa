import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { corners, sizes, space, tones, type Tone } from '../../../theme';
import Text from '../text/Text';
import Touchable from './Touchable';

interface Entry<T> {
  value: T;
  /** One character. */
  mark: string;
  label: string;
  empty?: boolean;
}

interface Props<T> {
  entries: readonly Entry<T>[];
  current: T | undefined;
  onSelect(value: T): void;
}

/** A list's right-edge index, tapped or dragged along. Its entries share the list's height. */
export default function IndexRail<T extends string>({
  entries,
  current,
  onSelect,
}: Props<T>): ReactElement {
  const rail = useRef<View>(null);
  const underThumb = useRef<T>(undefined);

  function follow({ nativeEvent: { pageY } }: GestureResponderEvent): void {
    rail.current?.measure((_x, _y, _width, height, _left, top) => {
      const entry = entries[Math.floor(((pageY - top) / height) * entries.length)];
      if (!entry || entry.value === underThumb.current) return;
      underThumb.current = entry.value;
      onSelect(entry.value);
    });
  }

  function toneOf({ value, empty }: Entry<T>): Tone {
    if (value === current) return 'onAccent';
    return empty ? 'faint' : 'main';
  }

  return (
    <View style={styles.edge}>
      <View
        ref={rail}
        style={[styles.rail, { maxHeight: entries.length * sizes.target }]}
        onStartShouldSetResponderCapture={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          underThumb.current = undefined;
          follow(event);
        }}
        onResponderMove={follow}
      >
        {entries.map((entry) => (
          <Touchable
            key={entry.value}
            aria-label={entry.label}
            onPress={() => onSelect(entry.value)}
            style={styles.entry}
          >
            <View style={[styles.mark, entry.value === current && styles.current]}>
              <Text
                preset={entry.empty ? 'caption' : 'smallStrong'}
                tone={toneOf(entry)}
                allowFontScaling={false}
                selectable={false}
              >
                {entry.mark}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    width: sizes.target,
    justifyContent: 'center',
    marginLeft: -space.sm,
    paddingVertical: space.xs,
  },
  rail: { flex: 1 },
  entry: { flex: 1, minHeight: 0, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: sizes.chip,
    height: sizes.chip,
    maxHeight: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.small,
  },
  current: { backgroundColor: tones.accent },
});
