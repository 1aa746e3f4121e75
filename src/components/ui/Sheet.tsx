import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

export const Sheet = ({
  footer,
  children,
  ...overlay
}: PropsWithChildren<OverlayProps & { footer?: ReactNode }>) => (
  <Overlay {...overlay} place="flex-end">
    <Row spread style={styles.top}>
      <Text role="heading" size="lead" weight="semibold">
        {overlay.title}
      </Text>
      <IconButton label="Close" icon="xmark" onPress={overlay.onClose} />
    </Row>
    {children}
    {footer && <View style={styles.footer}>{footer}</View>}
  </Overlay>
);

const styles = StyleSheet.create({
  top: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.sm },
  footer: { padding: SPACE.md },
});
