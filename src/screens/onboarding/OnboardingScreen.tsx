import { useState } from 'react';
import { View } from 'react-native';
import { Content, Footer, Logo, Page } from '../../components/layout';
import { Button, IconDisc, Points, Row, Text } from '../../components/ui';
import { useRuntime, useSettings } from '../../hooks';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { RestoreLink } from '../backup/RestoreLink';
import { useSaveSettings } from '../forms/useSave';
import { STEPS } from './steps';

export function OnboardingScreen() {
  const styles = useStyles();
  const { permissions } = useRuntime();
  const saveSettings = useSaveSettings();
  const { disclaimerAccepted } = useSettings();
  const [isWelcomed, setWelcomed] = useState(false);
  const [asking, setAsking] = useState(false);
  const index = disclaimerAccepted ? 2 : Number(isWelcomed);
  const step = STEPS[index];

  async function askForPermissions() {
    setAsking(true);
    await permissions.request('microphone');
    await permissions.request('notifications');
    const locationEnabled = await permissions.request('location');
    await saveSettings({ permissionsPending: false, locationEnabled });
    setAsking(false);
  }

  const goOn = [
    () => setWelcomed(true),
    () => saveSettings({ disclaimerAccepted: true, permissionsPending: true }),
    askForPermissions,
  ][index];

  return (
    <Page>
      <Row
        accessible
        role="img"
        aria-label={`Step ${index + 1} of ${STEPS.length}`}
        style={styles.steps}
      >
        {STEPS.map(({ title }, each) => (
          <View key={title} style={[styles.step, each <= index && styles.reached]} />
        ))}
      </Row>
      <Content>
        <View style={styles.stage}>
          {step.icon ? <IconDisc name={step.icon} size={88} /> : <Logo size={88} />}
          <Text role="heading" weight="semibold" centered style={styles.title}>
            {step.title}
          </Text>
          <Text size="lead" color="muted" centered style={styles.lead}>
            {step.lead}
          </Text>
          <View style={styles.points}>
            <Points points={step.points} />
          </View>
        </View>
      </Content>
      <Footer key={index}>
        {index === 0 && <RestoreLink />}
        <Button label={step.button} busy={asking} onPress={goOn} />
      </Footer>
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  steps: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.xl },
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.accent },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACE.lg, fontSize: 28, lineHeight: 42 },
  lead: { paddingHorizontal: SPACE.md },
  points: {
    alignSelf: 'stretch',
    gap: SPACE.lg,
    marginTop: SPACE.xl,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tile,
  },
}));
