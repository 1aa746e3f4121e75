import type { PropsWithChildren } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, usePalette } from '../../theme';
import { TapGuard } from '../ui';

/** A screen's ground, clear of the system's bars and of the keyboard. */
export function Page({ aboveTabs, children }: PropsWithChildren<{ aboveTabs?: boolean }>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Edge-to-edge Android no longer resizes for the keyboard. On iOS the scroll view makes room.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={[styles.fill, { backgroundColor: usePalette().page }]}
    >
      <View style={[styles.fill, clearance]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export const SCROLLS_WITH_KEYBOARD = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
} as const;

export const Content = ({ children }: PropsWithChildren) => (
  <ScrollView tabIndex={0} {...SCROLLS_WITH_KEYBOARD} contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

/** Stands in for content that is not ready yet. */
export const Loading = ({ label }: { label: string }) => (
  <ActivityIndicator aria-label={label} color={usePalette().accent} style={styles.fill} />
);

/** The main actions, which stay in reach under the scrolling content. Key it when they change. */
export function Footer({ children }: PropsWithChildren) {
  return (
    <TapGuard style={[styles.footer, { borderColor: usePalette().outline }]}>{children}</TapGuard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.md },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
