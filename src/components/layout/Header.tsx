import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import { Caption, Fill, IconButton, Row, Text } from '../ui';
import { Logo } from './Logo';

export const TabHeader = ({ title, children }: PropsWithChildren<{ title: string }>) => {
  const styles = useStyles();
  return (
    <Row style={[styles.bar, styles.branded]}>
      <Logo size={32} />
      <Fill>
        <Text
          role="heading"
          size="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </Fill>
      {children}
    </Row>
  );
};

export function BackHeader({
  title,
  kind,
  onBack,
  children,
}: PropsWithChildren<{ title: string; kind?: string; onBack(): void }>) {
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <IconButton label="Back" icon="chevron-left" onPress={onBack} />
      <Fill>
        {kind && <Caption centered>{kind}</Caption>}
        <Text role="heading" size="lead" weight="medium" centered maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </Fill>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { minHeight: 56, paddingHorizontal: 9, borderBottomWidth: 1, borderColor: palette.outline },
  branded: { paddingLeft: SPACE.md },
  action: { width: TOUCH_SIZE },
}));
