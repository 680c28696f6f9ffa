import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useKit } from '../KitContext';
import Layer from './Layer';
import Panel, { type PanelProps } from './Panel';

interface Props extends PanelProps {
  /** The content is mounted only while visible, so its state starts afresh each time. */
  visible?: boolean;
}

/** A bottom sheet. One that opens from another belongs among that one's children, for iOS's sake. */
export default function Sheet({ visible = true, ...panel }: Props): ReactElement | null {
  const { overlays } = useKit();
  const id = useId();

  useEffect(() => {
    if (!visible) return;
    overlays.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () =>
      overlays.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet !== id) }));
  }, [overlays, id, visible]);

  // A tapped reminder can cover the screen. Android then dismisses the modal without reporting it.
  const navigation = useContext(NavigationContext);
  const onBlur = useEffectEvent(() => visible && panel.onClose());
  useEffect(() => navigation?.addListener('blur', () => onBlur()), [navigation]);

  function goBack(): void {
    const { prompt } = overlays.getState();
    if (prompt) prompt.cancel();
    else panel.onClose();
  }

  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={goBack}
    >
      <Layer sheet={id}>
        <Panel {...panel} />
      </Layer>
    </Modal>
  );
}
