import { useState } from 'react';
import { TextField, type TextFieldProps } from '../../components/ui';
import { fitText, textLength, tidyText } from '../../domain/text/typedText';

interface Props extends Omit<TextFieldProps, 'error' | 'counter'> {
  value: string;
  maxLength: number;
  /** Gets the text as it should be stored. */
  onChangeText(text: string): void;
}

/** A field that says when it cuts a paste. The platform's own limit is silent, and halves emoji. */
export function LimitedTextField({ value, maxLength, onChangeText, ...field }: Props) {
  const [typed, setTyped] = useState({ text: value, wasCut: false, over: value });
  // What was typed stays, with its spaces and after a failed save, until the value changes under it.
  if (value !== typed.over) {
    const isOwn = value === tidyText(typed.text);
    setTyped({ ...(isOwn ? typed : { text: value, wasCut: false }), over: value });
  }

  function write(text: string) {
    const fitted = fitText(text, typed.text, maxLength);
    setTyped({ ...fitted, over: value });
    onChangeText(tidyText(fitted.text));
  }

  return (
    <TextField
      {...field}
      value={typed.text}
      counter={field.multiline ? `${textLength(typed.text)} / ${maxLength}` : undefined}
      error={typed.wasCut ? `Only ${maxLength} characters fit. The rest was left out.` : undefined}
      onChangeText={write}
    />
  );
}
