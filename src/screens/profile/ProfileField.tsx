import { useEffect, useEffectEvent } from 'react';
import { type Control, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../components/ui';
import type { ProfileText } from '../../domain/profile/formRules';
import { tidyText } from '../../domain/text/typedText';
import { useStore } from '../../hooks';
import { useSaveProfile } from '../forms/useSave';

type Props = TextFieldProps & { control: Control<ProfileText>; name: keyof ProfileText };

/** Every keystroke is saved, so there is nothing to lose by leaving. */
export function ProfileField({ control, name, error, ...props }: Props) {
  const saveProfile = useSaveProfile();
  const saved = useStore('profile', profile => profile[name]);
  const { field, fieldState } = useController({ control, name });

  // The recipient can change under the form: among the contacts, or by choosing another.
  const follow = useEffectEvent((text: string) => {
    if (text !== tidyText(field.value)) {
      field.onChange(text);
    }
  });
  useEffect(() => follow(saved), [saved]);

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
      error={fieldState.error?.message ?? error}
      onChangeText={write}
    />
  );
}
