import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorRole, SPACE } from '../../theme';
import { EdgedCard } from './EdgedCard';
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
  return (
    <EdgedCard role="alert" edge={edge}>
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
    </EdgedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, padding: SPACE.md },
  aboveActions: { paddingBottom: 2 },
  actions: { columnGap: SPACE.xl },
});
