import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { type ColorRole, RADIUS, themedStyles, usePalette } from '../../theme';

type Props = PropsWithChildren<Pick<ViewProps, 'role'> & { edge: ColorRole }>;

/** A card with a coloured left edge. Its content lies in a row beside that. */
export function EdgedCard({ edge, role, children }: Props) {
  const styles = useStyles();
  return (
    <View role={role} style={styles.card}>
      <View style={[styles.edge, { backgroundColor: usePalette()[edge] }]} />
      {children}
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
}));
