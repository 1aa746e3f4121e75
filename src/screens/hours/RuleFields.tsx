import { Field, type Option, Row, Segmented } from '../../components/ui';
import type { QuietRule } from '../../domain/hours/quietRules';
import { WheelField } from '../forms/WheelField';
import { WeekdayChoice } from './WeekdayChoice';

const KINDS: Option<QuietRule['kind']>[] = [
  { value: 'nights', label: 'Nights' },
  { value: 'days', label: 'Daytime' },
  { value: 'allDay', label: 'All day' },
];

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
        <WeekdayChoice
          label={daysLabel}
          weekdays={weekdays}
          onChange={next => onChange({ ...rule, weekdays: next })}
        />
      </Field>
    </>
  );
}
