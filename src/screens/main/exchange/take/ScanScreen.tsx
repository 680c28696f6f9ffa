import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseQr } from '../../../../../domain/shareCode';
import { Banner, Button, Columns, Header, LoadingState, Screen } from '../../../../components/ui';
import { useServices } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { ScreenProps } from '../../../../navigation/types';
import IdEntry from './IdEntry';
import Viewfinder from './Viewfinder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const NOTICE_MS = 3000;

export default function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const { actions, exchange } = useStrings();
  const words = exchange.scan;
  const { clock, signals, system } = useServices();
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const focused = useIsFocused();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);
  const [strangerSeenAt, setStrangerSeenAt] = useState<number>();
  // The camera reports a code many times a second.
  const taken = useRef(false);

  // The user may have allowed the camera in the phone's settings.
  useEffect(
    () => signals.onForeground((back) => back && void readPermission()),
    [signals, readPermission],
  );
  useEffect(
    () => clock.after(NOTICE_MS, () => setStrangerSeenAt(undefined)),
    [clock, strangerSeenAt],
  );

  function read({ data }: { data: string }): void {
    if (taken.current) return;
    const code = parseQr(data);
    if (!code) return setStrangerSeenAt(clock.now());
    taken.current = true;
    navigation.replace('CodePreview', code);
  }

  if (broken || permission?.granted === false) {
    const action = broken
      ? { title: actions.retry, onPress: () => setBroken(false) }
      : { title: actions.openSettings, onPress: system.openSettings };
    return (
      <IdEntry>
        <Banner
          icon="videocam-off-outline"
          message={broken ? words.broken : words.denied}
          action={action}
        />
      </IdEntry>
    );
  }

  return (
    <Screen
      variant="list"
      header={
        <Header
          title={exchange.tiles.scan.title}
          subtitle={words.hint}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Columns gap="sm">
          <Button
            variant={torch ? 'primary' : 'secondary'}
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            title={words.torch}
            label={torch ? words.torchOff : words.torchOn}
            onPress={() => setTorch(!torch)}
          />
          <Button
            variant="secondary"
            icon="keypad-outline"
            title={exchange.tiles.enterId.title}
            onPress={() => navigation.replace('EnterId')}
          />
        </Columns>
      }
    >
      {permission ? (
        <Viewfinder problem={strangerSeenAt === undefined ? undefined : words.notOurs}>
          {focused && (
            <CameraView
              style={StyleSheet.absoluteFill}
              facing="back"
              enableTorch={torch}
              barcodeScannerSettings={QR_ONLY}
              onBarcodeScanned={read}
              onMountError={() => setBroken(true)}
            />
          )}
        </Viewfinder>
      ) : (
        <LoadingState message={words.asking} />
      )}
    </Screen>
  );
}
