import { ChipChoice, Field, type Option, Row, Segmented } from '../../components/ui';
import { WEEKDAYS } from '../../domain/hours/quietHours';
import type { QuietRule } from '../../domain/hours/quietRules';
import { formatWeekday } from '../../domain/text/format';
import { WheelField } from '../forms/WheelField';

const KINDS: Option<QuietRule['kind']>[] = [
  { value: 'nights', label: 'Nights' },
  { value: 'days', label: 'Daytime' },
  { value: 'allDay', label: 'All day' },
];

const DAYS = WEEKDAYS.map(weekday => ({ value: weekday, label: formatWeekday(weekday) }));

export const USUAL_HOURS = {
  nights: { start: '22:00', end: '06:00' },
  days: { start: '13:00', end: '15:00' },
  allDay: { start: '00:00', end: '00:00' },
};

export function RuleFields({
  rule,
  onChange,
}: {
  rule: QuietRule;
  onChange(rule: QuietRule): void;
}) {
  const { kind, weekdays, start, end } = rule;
  const toggle = (pressed: number) =>
    onChange({
      ...rule,
      weekdays: WEEKDAYS.filter(day => weekdays.includes(day) !== (day === pressed)),
    });
  const daysLabel = kind === 'nights' ? 'Which nights?' : 'Which days?';

  return (
    <>
      <Segmented
        label="Part of the day"
        options={KINDS}
        value={kind}
        onChange={next => onChange({ weekdays, kind: next, ...USUAL_HOURS[next] })}
      />
      {kind !== 'allDay' && (
        <Row>
          <WheelField
            mode="time"
            label="From"
            title="Quiet from"
            value={start}
            onChange={time => onChange({ ...rule, start: time })}
          />
          <WheelField
            mode="time"
            label={kind === 'days' && end <= start ? 'Until, next day' : 'Until'}
            title="Quiet until"
            value={end}
            onChange={time => onChange({ ...rule, end: time })}
          />
        </Row>
      )}
      <Field
        label={daysLabel}
        hint={kind === 'nights' ? 'Friday night runs into Saturday morning.' : undefined}
      >
        <ChipChoice many label={daysLabel} options={DAYS} chosen={weekdays} onPress={toggle} />
      </Field>
    </>
  );
}
