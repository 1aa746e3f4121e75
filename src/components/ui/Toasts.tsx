import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { type ColorRole, RADIUS, SchemeContext, SPACE, themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface Tone {
  icon: IconName;
  color: ColorRole;
  shownMs: number;
}

const TONES = {
  done: { icon: 'circle-check', color: 'accent', shownMs: 3000 },
  failed: { icon: 'circle-exclamation', color: 'over', shownMs: 8000 },
  alert: { icon: 'triangle-exclamation', color: 'over', shownMs: 10_000 },
} satisfies Record<string, Tone>;

export function showToast(
  tone: keyof typeof TONES,
  title: string,
  body = '',
  onPress?: () => void,
) {
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  Toast.show({
    type: 'message',
    position: tone === 'done' ? 'bottom' : 'top',
    text1: title,
    text2: body,
    props: TONES[tone],
    visibilityTime: TONES[tone].shownMs,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

/** Runs work for a tap, tells the resident when it fails, and says whether it worked. */
export async function attempt(failureTitle: string, work: () => unknown) {
  try {
    await work();
    return true;
  } catch (error) {
    showToast('failed', failureTitle, (error as Error).message);
    return false;
  }
}

function ToastCard({ text1, text2, props: { icon, color }, onPress }: ToastConfigParams<Tone>) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.frame}>
      <Touchable onPress={() => onPress()} style={styles.card}>
        <Icon name={icon} size={20} color={color} />
        <Fill>
          <Text weight="semibold">{text1}</Text>
          {!!text2 && <Caption>{text2}</Caption>}
        </Fill>
      </Touchable>
    </View>
  );
}

// A dark card stands out by day, and does not dazzle in bed.
const CONFIG: ToastConfig = {
  message: params =>
    params.isVisible && (
      <SchemeContext value="dark">
        <ToastCard {...params} />
      </SchemeContext>
    ),
};

/** Toasts keep clear of the buttons in the header, the footer and the tab bar. */
export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + 64} bottomOffset={bottom + 150} />;
}

const useStyles = themedStyles(palette => ({
  frame: { alignSelf: 'stretch', paddingHorizontal: SPACE.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.controlOutline,
    backgroundColor: palette.tile,
  },
}));
