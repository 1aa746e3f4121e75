import { Chip } from './Chip';
import type { Option } from './option';
import { Row } from './Row';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  /** Whether several can be chosen at once. */
  many?: boolean;
  chosen: (Value | null)[];
  onPress(value: Value): void;
}

export const ChipChoice = <Value,>({ label, options, many, chosen, onPress }: Props<Value>) => (
  <Row wrap role={many ? 'group' : 'radiogroup'} aria-label={label}>
    {options.map(({ value, ...look }) => (
      <Chip
        key={look.label}
        {...look}
        role={many ? 'checkbox' : 'radio'}
        chosen={chosen.includes(value)}
        onPress={() => onPress(value)}
      />
    ))}
  </Row>
);
