import { MAX_NOTE_LENGTH } from '../../domain/text/typedText';
import { LimitedTextField } from '../forms/LimitedTextField';

interface Props {
  label?: string;
  value: string;
  onChangeText(note: string): void;
}

export const NoteField = ({ label = 'Note', ...text }: Props) => (
  <LimitedTextField
    {...text}
    multiline
    label={label}
    placeholder="What you heard, and where it came from"
    maxLength={MAX_NOTE_LENGTH}
  />
);
