import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Switch as Toggle, Text, View } from 'react-native';
import { TEST_LOGINS } from '../samples/logins';
import { panelColors } from './panelColors';
import type { EmailedCode, ReadCodes } from './setup';
import type { Switch } from './switch';

const POLL_MS = 1000;
const CODES_SHOWN = 3;

interface Props {
  readCodes: ReadCodes;
  switches: Switch[];
  busy: boolean;
  onLogIn(email: string): Promise<void>;
}

/** Nothing while the inbox can't be reached. */
function useCodes(readCodes: ReadCodes): EmailedCode[] | undefined {
  const [codes, setCodes] = useState<EmailedCode[] | undefined>([]);
  useEffect(() => {
    const poll = (): void => void readCodes().then(setCodes, () => setCodes(undefined));
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [readCodes]);
  return codes;
}

function SwitchRows({ switches }: Pick<Props, 'switches'>): ReactElement[] {
  const read = (): boolean[] => switches.map((each) => each.isOn());
  const [values, setValues] = useState(read);
  return switches.map(({ label, set }, index) => (
    <View key={label} style={styles.row}>
      <Text style={styles.text}>{label}</Text>
      <Toggle
        aria-label={label}
        value={values[index]}
        onValueChange={(on) => {
          set(on);
          setValues(read());
        }}
      />
    </View>
  ));
}

export default function Panel({ readCodes, switches, busy, onLogIn }: Props): ReactElement {
  const codes = useCodes(readCodes);
  const [problem, setProblem] = useState<string>();

  function logIn(email: string): void {
    setProblem(undefined);
    onLogIn(email).catch((error: Error) => setProblem(`That didn't work: ${error.message}`));
  }

  return (
    <ScrollView role="complementary" aria-label="Dev panel" contentContainerStyle={styles.panel}>
      <Text style={styles.heading}>Test logins</Text>
      {TEST_LOGINS.map(({ email, label }) => (
        <Pressable
          key={email}
          role="button"
          disabled={busy}
          onPress={() => logIn(email)}
          style={({ pressed }) => [styles.login, (pressed || busy) && styles.dimmed]}
        >
          <Text style={styles.text}>{label}</Text>
          <Text style={styles.quiet}>{email}</Text>
        </Pressable>
      ))}
      {problem && <Text style={styles.problem}>{problem}</Text>}
      <Text style={styles.quiet}>Every person and shop in the sample data is invented.</Text>

      <Text style={styles.heading}>Emailed codes</Text>
      {!codes && <Text style={styles.problem}>The dev server isn’t answering.</Text>}
      {codes?.length === 0 && (
        <Text style={styles.quiet}>Ask for one with any address, and it shows here.</Text>
      )}
      {codes?.slice(0, CODES_SHOWN).map(({ email, code }) => (
        <View key={email + code} style={styles.row}>
          <Text style={styles.quiet}>{email}</Text>
          <Text selectable style={styles.code}>
            {code}
          </Text>
        </View>
      ))}

      <Text style={styles.heading}>Switches</Text>
      <SwitchRows switches={switches} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
  heading: { marginTop: 20, color: panelColors.highlight, fontSize: 13, fontWeight: '700' },
  text: { color: panelColors.text, fontSize: 15 },
  quiet: { flexShrink: 1, color: panelColors.quiet, fontSize: 13 },
  problem: { color: panelColors.problem, fontSize: 13 },
  code: { color: panelColors.text, fontSize: 20, fontWeight: '700', letterSpacing: 2 },
  login: { gap: 2, padding: 12, borderRadius: 10, backgroundColor: panelColors.control },
  dimmed: { opacity: 0.6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    minHeight: 32,
  },
});
