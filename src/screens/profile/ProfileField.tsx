import { type Control, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../components/ui';
import type { ProfileText } from '../../domain/profile/formRules';
import { tidyText } from '../../domain/text/typedText';
import { useSaveProfile } from '../forms/useSave';

type Props = TextFieldProps & { control: Control<ProfileText>; name: keyof ProfileText };

/** Every keystroke is saved, so there is nothing to lose by leaving. */
export function ProfileField({ control, name, ...props }: Props) {
  const saveProfile = useSaveProfile();
  const { field, fieldState } = useController({ control, name });

  function write(typed: string) {
    field.onChange(typed);
    saveProfile({ [name]: tidyText(typed) });
  }

  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={write}
    />
  );
}
