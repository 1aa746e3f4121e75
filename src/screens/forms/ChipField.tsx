import { ChipChoice, type ChoiceProps, Field } from '../../components/ui';

type Props<Value> = Omit<ChoiceProps<Value>, 'value'> & { value: Value | null };

/** A labelled choice of one. */
export const ChipField = <Value,>({ label, options, value, onChange }: Props<Value>) => (
  <Field label={label}>
    <ChipChoice label={label} options={options} chosen={[value]} onPress={onChange} />
  </Field>
);
