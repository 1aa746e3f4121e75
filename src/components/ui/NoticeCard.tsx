import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { type ColorRole, RADIUS, SPACE, themedStyles, usePalette } from '../../theme';
import { type Action, LinkButton } from './LinkButton';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  body?: string;
  edge?: ColorRole;
  actions?: Action[];
}

export function NoticeCard({
  title,
  body,
  edge = 'near',
  actions,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <View style={[styles.edge, { backgroundColor: usePalette()[edge] }]} />
      <Fill style={[styles.content, actions && styles.aboveActions]}>
        <Text weight="semibold">{title}</Text>
        {children}
        {body && <Text color="muted">{body}</Text>}
        {actions && (
          <Row wrap style={styles.actions}>
            {actions.map(action => (
              <LinkButton key={action.label} {...action} />
            ))}
          </Row>
        )}
      </Fill>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.row,
    backgroundColor: palette.tile,
  },
  edge: { width: 4 },
  content: { gap: 2, padding: SPACE.md },
  aboveActions: { paddingBottom: 2 },
  actions: { columnGap: SPACE.xl },
}));
