import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

interface Props {
  text: string;
  part: string | undefined;
}

/** Inside text set in capitals, keeps the part that the user typed as they typed it. */
export default function Verbatim({ text, part }: Props): ReactNode {
  if (!part || !text.includes(part)) return text;
  const start = text.lastIndexOf(part);
  return (
    <>
      {text.slice(0, start)}
      <Text style={styles.part}>{part}</Text>
      {text.slice(start + part.length)}
    </>
  );
}

const styles = StyleSheet.create({
  part: { textTransform: 'none' },
});
