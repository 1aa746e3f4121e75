import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../components/ui';
import type { TabRoutes } from '../screens/routes';
import { SPACE, themedStyles } from '../theme';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Meter: 'gauge-high',
  Incidents: 'list-ul',
  Reports: 'file-lines',
  Settings: 'gear',
};

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isOpen = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <View style={[styles.capsule, isOpen && styles.open]}>
              <Icon
                name={ICONS[name as keyof TabRoutes]}
                size={19}
                color={isOpen ? 'accent' : 'text'}
              />
            </View>
            <Text size="caption" weight="medium" maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  capsule: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 32,
    borderRadius: 16,
    backgroundColor: palette.page,
  },
  open: { backgroundColor: palette.capsule },
}));
