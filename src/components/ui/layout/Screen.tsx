import { Fragment, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../../theme';
import AboveTabBar from './AboveTabBar';
import FormScrollView from './FormScrollView';
import KeyboardInsetView from './KeyboardInsetView';
import PullToRefresh from './PullToRefresh';
import { TabBarShown } from './TabBarShown';
import Wash from './Wash';

interface Props {
  /**
   * A `page` scrolls, with margins and a gap between children. A `form` also keeps the focused
   * field above the keyboard. A `cover` is a form centred on the wash. A `list` only fills the
   * screen, for children that scroll themselves.
   */
  variant?: 'page' | 'form' | 'cover' | 'list';
  header?: ReactNode;
  /** Lets a tall header scroll away with the page. */
  headerScrolls?: boolean;
  /** Pinned within thumb's reach, above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export default function Screen({
  variant = 'page',
  header,
  headerScrolls,
  footer,
  onRefresh,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const overTabBar = useContext(TabBarShown);
  const bottom = overTabBar ? 0 : insets.bottom;
  const [underStatusBar, setUnderStatusBar] = useState(false);
  // A page scrolls on beneath the home bar; a footer or a list stops short of it.
  const scrollsToEdge = variant !== 'list' && !footer;
  const Scroller = variant === 'page' ? ScrollView : FormScrollView;
  const Pinned = overTabBar ? AboveTabBar : Fragment;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: header ? 0 : insets.top, paddingBottom: scrollsToEdge ? 0 : bottom },
      ]}
    >
      {variant === 'cover' && <Wash />}
      {!headerScrolls && header}
      <KeyboardInsetView>
        {variant === 'list' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <Scroller
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            scrollEventThrottle={16}
            onScroll={
              headerScrolls
                ? ({ nativeEvent }) => setUnderStatusBar(nativeEvent.contentOffset.y > space.lg)
                : undefined
            }
          >
            {headerScrolls && header}
            <View style={[styles.content, variant === 'cover' && styles.centered]}>{children}</View>
            {scrollsToEdge && <View style={{ height: bottom }} />}
          </Scroller>
        )}
        {footer ? (
          <Pinned>
            <View style={styles.footer}>{footer}</View>
          </Pinned>
        ) : null}
      </KeyboardInsetView>
      {underStatusBar && <View style={[styles.statusBar, { height: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  centered: { justifyContent: 'center', gap: space.xxl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.page },
});
