import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { TapGuard } from './TapGuard';
import { TapShield } from './TapShield';

export interface OverlayProps {
  title: string;
  visible?: boolean;
  onClose(): void;
  /** iOS only: the overlay has left the screen. */
  onDismiss?(): void;
}

/** A panel that fades in over a scrim. A tap beside it, or the back button, closes it. */
export function Overlay({
  title,
  visible = true,
  place,
  onClose,
  onDismiss,
  children,
}: PropsWithChildren<OverlayProps & { place: 'center' | 'flex-end' }>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const frame = {
    justifyContent: place,
    paddingTop: top + 2 * SPACE.xl,
    paddingBottom: bottom + SPACE.sm,
  };
  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <TapGuard style={[styles.scrim, frame]}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
          tabIndex={-1}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, place === 'center' && styles.dialog]}
        >
          {children}
        </View>
      </TapGuard>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { flex: 1, paddingHorizontal: SPACE.sm, backgroundColor: palette.scrim },
  dialog: { marginHorizontal: SPACE.md, backgroundColor: palette.dialog },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card + SPACE.xs,
    borderWidth: 1,
    borderColor: palette.controlOutline,
    backgroundColor: palette.page,
  },
}));
