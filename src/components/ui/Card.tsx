import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import { type Action, LinkButton } from './LinkButton';
import { Row } from './Row';
import { Text } from './Text';

interface BandProps {
  title: string;
  summary?: string;
  action?: Action;
}

/** A card's top. With `CardSlice` it lets a virtualised list draw a card row by row. */
export function CardBand({ title, summary, action }: BandProps) {
  const styles = useStyles();
  return (
    <Row spread wrap style={[styles.band, !action && styles.padded]}>
      <Text role="heading" weight="medium">
        {title}
      </Text>
      {summary && (
        <Text weight="medium" color="accent">
          {summary}
        </Text>
      )}
      {action && <LinkButton {...action} />}
    </Row>
  );
}

export function CardSlice({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>) {
  const styles = useStyles();
  return <View style={[styles.slice, first && styles.first, last && styles.last]}>{children}</View>;
}

export const Card = ({ children, ...band }: PropsWithChildren<BandProps>) => (
  <View>
    <CardBand {...band} />
    <CardSlice first last>
      {children}
    </CardSlice>
  </View>
);

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = themedStyles(palette => ({
  band: {
    alignContent: 'center',
    minHeight: TOUCH_SIZE + 1,
    paddingHorizontal: 14,
    backgroundColor: palette.band,
    borderColor: palette.outline,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  padded: { paddingVertical: SPACE.sm },
  slice: {
    gap: SPACE.md,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderColor: palette.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { paddingTop: SPACE.md },
  last: {
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, backgroundColor: palette.outline },
}));
