import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useKit } from '../KitContext';
import Panel from './Panel';
import Toaster from './Toaster';

interface Props {
  /** The sheet that this layer fills. The app's own layer has none. */
  sheet?: string;
  children: ReactNode;
}

/**
 * Prompts and toasts are plain views in whichever layer is on top, never modals of their own: iOS
 * drops a modal that is presented beside an open one, or while another is being dismissed.
 */
export default function Layer({ sheet, children }: Props): ReactElement {
  const { overlays } = useKit();
  const onTop = useStore(overlays, ({ sheets }) => sheets.at(-1) === sheet);
  const prompt = useStore(overlays, (state) => (onTop ? state.prompt : undefined));

  useEffect(() => {
    if (!prompt || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      prompt.cancel();
      return true;
    });
    return () => back.remove();
  }, [prompt]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={Boolean(prompt)} style={styles.fill}>
        {children}
      </View>
      {onTop && <Toaster />}
      {prompt && (
        <View role="dialog" aria-modal aria-label={prompt.title} style={StyleSheet.absoluteFill}>
          <Panel key={prompt.title} title={prompt.title} onClose={prompt.cancel}>
            {prompt.content}
          </Panel>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
