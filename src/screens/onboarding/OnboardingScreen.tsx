import { useState } from 'react';
import { View } from 'react-native';
import { Content, Footer, Logo, Page } from '../../components/layout';
import { Button, IconDisc, LinkButton, Points, Row, Text } from '../../components/ui';
import { useRuntime } from '../../hooks';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { useSaveSettings } from '../forms/useSave';
import { STEPS } from './steps';

export function OnboardingScreen() {
  const styles = useStyles();
  const { permissions } = useRuntime();
  const saveSettings = useSaveSettings();
  const [index, setIndex] = useState(0);
  const [asking, setAsking] = useState(false);
  const step = STEPS[index];

  function advance(isGranted: boolean) {
    if (step.asksFor === 'location') {
      saveSettings({ disclaimerAccepted: true, locationEnabled: isGranted });
    } else {
      setIndex(index + 1);
    }
  }

  async function agree() {
    setAsking(true);
    const isGranted = !!step.asksFor && (await permissions.request(step.asksFor));
    setAsking(false);
    advance(isGranted);
  }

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
          {step.points && (
            <View style={styles.points}>
              <Points points={step.points} />
            </View>
          )}
        </View>
      </Content>
      <Footer key={index}>
        {step.optional && (
          <LinkButton label="Not now" disabled={asking} onPress={() => advance(false)} />
        )}
        <Button label={step.button} busy={asking} onPress={agree} />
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
