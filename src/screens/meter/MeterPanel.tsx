import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/ui';
import { formatThreshold } from '../../domain/text/format';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Readout } from './Readout';
import { ThresholdSheet } from './ThresholdSheet';
import { useMeterRules } from './useMeterRules';

export function MeterPanel() {
  const styles = useStyles();
  const [isChanging, setIsChanging] = useState(false);

  return (
    <View style={styles.panel}>
      <Readout />
      <Chip
        label={`Alert from ${formatThreshold(useMeterRules())} · Change`}
        icon="sliders"
        onPress={() => setIsChanging(true)}
      />
      {isChanging && <ThresholdSheet onClose={() => setIsChanging(false)} />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: SPACE.md,
    backgroundColor: palette.tile,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
