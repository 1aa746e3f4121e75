import { Fragment, useState } from 'react';
import { Content } from '../../components/layout';
import { Card, Divider, Point, Row, SwitchRow } from '../../components/ui';
import { everyDay, type Hours, uniformHours, WEEKDAYS } from '../../domain/hours/quietHours';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import { formatHours } from '../../domain/text/format';
import { useSettings } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';
import { useSaveSettings } from '../forms/useSave';
import { WheelField } from '../forms/WheelField';
import { StackPage } from '../pages/StackPage';

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const HoursFields = ({
  name,
  hours: { start, end },
  onChange,
}: {
  name: string;
  hours: Hours;
  onChange(hours: Hours): void;
}) => (
  <Row>
    <WheelField
      mode="time"
      label="From"
      title={`${name} from`}
      value={start}
      onChange={time => onChange({ start: time, end })}
    />
    <WheelField
      mode="time"
      label={end > start ? 'Until' : 'Until, next day'}
      title={`${name} until`}
      value={end}
      onChange={time => onChange({ start, end: time })}
    />
  </Row>
);

export function QuietHoursScreen() {
  const { quietHours } = useSettings();
  const saveSettings = useSaveSettings();
  const [ask, dialog] = useConfirm();
  const uniform = uniformHours(quietHours);
  const [byDay, setByDay] = useState(!uniform);
  const windows = WEEKDAYS.map(weekday => quietHours.find(window => window.weekday === weekday));
  const usual: Hours = windows.find(Boolean) ?? DEFAULT_SETTINGS.quietHours[0];

  const setEveryDay = (hours: Hours) => saveSettings({ quietHours: everyDay(hours) });

  function setDay(weekday: number, hours: Hours | null) {
    const others = quietHours.filter(window => window.weekday !== weekday);
    saveSettings({ quietHours: hours ? [...others, { ...hours, weekday }] : others });
  }

  function switchSame(isSame: boolean) {
    if (!isSame || uniform) {
      setByDay(!isSame);
      return;
    }
    ask({
      title: `Use ${formatHours(usual)} every day?`,
      body: 'The hours that you set for single days are replaced.',
      confirmLabel: 'Replace',
      onConfirm: async () => setByDay(!(await setEveryDay(usual))),
    });
  }

  return (
    <StackPage title="Quiet hours">
      <Content>
        <Card title="When it should be quiet">
          <SwitchRow label="Same for every day" value={!byDay} onChange={switchSame} />
          {byDay ? (
            WEEKDAYS.map((weekday, index) => {
              const hours = windows[index];
              return (
                <Fragment key={weekday}>
                  <Divider />
                  <SwitchRow
                    label={DAY_NAMES[weekday]}
                    help={hours ? undefined : 'No quiet hours'}
                    value={!!hours}
                    onChange={isOn => setDay(weekday, isOn ? usual : null)}
                  />
                  {hours && (
                    <HoursFields
                      name={DAY_NAMES[weekday]}
                      hours={hours}
                      onChange={next => setDay(weekday, next)}
                    />
                  )}
                </Fragment>
              );
            })
          ) : (
            <HoursFields name="Quiet" hours={usual} onChange={setEveryDay} />
          )}
        </Card>
        <Card title="Good to know">
          <Point
            icon="file-contract"
            title="Use the hours that apply to you"
            text="Look in your lease, house rules or local bylaw. Letters and reports print them."
          />
          <Point
            icon="moon"
            title="Past incidents follow"
            text="Every incident that starts in these hours gets the badge. A night belongs to the day on which it begins."
          />
        </Card>
      </Content>
      {dialog}
    </StackPage>
  );
}
