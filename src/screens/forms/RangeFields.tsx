import { Row } from '../../components/ui';
import { useToday } from '../../hooks';
import type { DateRange } from '../../types';
import { WheelField } from './WheelField';

/** Moving one end past the other takes the other along. */
export function RangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}) {
  const today = useToday();
  return (
    <Row>
      <WheelField
        mode="date"
        label="From"
        title="First day"
        value={range.from}
        maximum={today}
        onChange={from => onChange({ from, to: from > range.to ? from : range.to })}
      />
      <WheelField
        mode="date"
        label="To"
        title="Last day"
        value={range.to}
        maximum={today}
        onChange={to => onChange({ from: to < range.from ? to : range.from, to })}
      />
    </Row>
  );
}
