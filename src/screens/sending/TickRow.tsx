import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Fill, Row, Text, Tick, Tile, Touchable } from '../../components/ui';
import { unbroken } from '../../domain/text/format';
import { SPACE, TOUCH_SIZE } from '../../theme';

interface Props {
  /** An icon, or a control of its own. */
  leading: ReactNode;
  title: string;
  /** A line breaks only between these. */
  details: string[];
  caution?: string | false;
  ticked: boolean;
  onToggle(): void;
}

/** A file that can be left out of what is sent. */
export const TickRow = ({
  leading,
  title,
  details,
  caution,
  ticked,
  onToggle,
  children,
}: PropsWithChildren<Props>) => (
  <Tile>
    <Fill>
      <Row style={styles.row}>
        {leading}
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          aria-label={`${title}: ${[caution, ...details].filter(Boolean).join(', ')}`}
          onPress={() => onToggle()}
          style={[styles.row, styles.choice]}
        >
          <Fill>
            <Text weight="medium">{title}</Text>
            <Caption>{details.map(unbroken).join(' · ')}</Caption>
            {caution && <Caption color="nearText">{caution}</Caption>}
          </Fill>
          <Tick checked={ticked} />
        </Touchable>
      </Row>
      {children}
    </Fill>
  </Tile>
);

const styles = StyleSheet.create({
  row: { columnGap: SPACE.md },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE },
});
