import { TextField, type TextFieldProps } from '../../components/ui';

export const ReferenceField = (props: Pick<TextFieldProps, 'value' | 'onChangeText'>) => (
  <TextField
    label="Their reference number"
    hint="If they gave you one. Your next letter quotes it."
    autoCapitalize="characters"
    autoCorrect={false}
    {...props}
  />
);
