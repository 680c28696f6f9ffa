import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import App from '../../App';
import type { Services } from '../../src/services';
import { freshCode } from './freshCode';
import Panel from './Panel';
import { panelColors } from './panelColors';
import type { ReadCodes } from './setup';
import { signIn } from './signIn';
import type { Switch } from './switch';

/** From this width, phone.css draws the page as a phone with room for the panel beside it. */
const WIDE = 800;

interface Props {
  services: Services;
  readCodes: ReadCodes;
  switches: Switch[];
}

/** The app with the panel beside it or, at phone size, behind a strip of its own above it. */
export default function Workbench({ services, readCodes, switches }: Props): ReactElement {
  const framed = useWindowDimensions().width >= WIDE && process.env.EXPO_OS === 'web';
  const [open, setOpen] = useState(false);
  const [running, setRunning] = useState(true);

  // The app is closed meanwhile, and opens on the new session as it would at any launch.
  async function logIn(email: string): Promise<void> {
    setRunning(false);
    try {
      await signIn(services, await freshCode(services.connect, readCodes, email));
      setOpen(false);
    } finally {
      setRunning(true);
    }
  }

  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={[styles.fill, !framed && styles.backdrop]}>
        {!framed && (
          <Pressable role="button" onPress={() => setOpen(!open)} style={styles.strip}>
            <Text style={styles.stripText}>
              {open ? 'Back to the app ▴' : 'Dev panel: test logins, codes, switches ▾'}
            </Text>
          </Pressable>
        )}
        <View style={styles.fill}>
          <View id="screen" style={styles.fill}>
            {running && <App services={services} />}
          </View>
          {(framed || open) && (
            <View style={framed ? styles.beside : [StyleSheet.absoluteFill, styles.backdrop]}>
              <Panel readCodes={readCodes} switches={switches} busy={!running} onLogIn={logIn} />
            </View>
          )}
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: panelColors.desk },
  strip: { height: 28, alignItems: 'center', justifyContent: 'center' },
  stripText: { color: panelColors.quiet, fontSize: 12 },
  beside: { position: 'absolute', top: 0, bottom: 0, left: '100%', width: 322, paddingLeft: 12 },
});
