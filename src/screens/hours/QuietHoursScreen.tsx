import { useState } from 'react';
import { Content } from '../../components/layout';
import { Button, Caption, Card, LinkTile } from '../../components/ui';
import { type QuietRule, quietRulesOf, windowsOf } from '../../domain/hours/quietRules';
import { formatQuietRule } from '../../domain/text/format';
import { useSettings } from '../../hooks';
import { useSaveSettings } from '../forms/useSave';
import { StackPage } from '../pages/StackPage';
import { BuildingHoursCard } from './BuildingHoursCard';
import { RuleFields, USUAL_HOURS } from './RuleFields';
import { useIsBuildingNoise } from './useIsBuildingNoise';
import { WeekPicture } from './WeekPicture';

const NEW_RULE: QuietRule = { kind: 'nights', weekdays: [], ...USUAL_HOURS.nights };

export function QuietHoursScreen() {
  const { quietHours } = useSettings();
  const saveSettings = useSaveSettings();
  const isBuildingNoise = useIsBuildingNoise();
  // Held here, so that a rule neither joins another nor vanishes while it is being edited.
  const [rules, setRules] = useState(() => quietRulesOf(quietHours));
  const [openIndex, setOpenIndex] = useState(rules.length === 1 ? 0 : null);

  async function save(next: QuietRule[], nextOpenIndex: number | null) {
    if (await saveSettings({ quietHours: windowsOf(next) })) {
      setRules(next);
      setOpenIndex(nextOpenIndex);
    }
  }

  const buildingHours = <BuildingHoursCard onUse={windows => save(quietRulesOf(windows), null)} />;

  return (
    <StackPage title="Quiet hours">
      <Content>
        <Card title="Your week">
          <WeekPicture windows={quietHours} />
          <Caption>
            Use the hours in your lease, house rules or local bylaw. They mark past incidents too.
          </Caption>
        </Card>
        {isBuildingNoise && buildingHours}
        {rules.map((rule, index) =>
          index === openIndex ? (
            <Card
              key={index}
              title={formatQuietRule(rule)}
              action={{
                label: 'Remove',
                onPress: () =>
                  save(
                    rules.filter(other => other !== rule),
                    null,
                  ),
              }}
            >
              <RuleFields
                rule={rule}
                onChange={changed =>
                  save(
                    rules.map(other => (other === rule ? changed : other)),
                    index,
                  )
                }
              />
            </Card>
          ) : (
            <LinkTile
              key={index}
              icon={rule.kind === 'nights' ? 'moon' : 'calendar-day'}
              title={formatQuietRule(rule)}
              text="Change or remove"
              onPress={() => setOpenIndex(index)}
            />
          ),
        )}
        <Button
          label="Add hours"
          icon="plus"
          kind="outlined"
          onPress={() => save([...rules, { ...NEW_RULE }], rules.length)}
        />
        {!isBuildingNoise && buildingHours}
      </Content>
    </StackPage>
  );
}
