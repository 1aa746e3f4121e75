import { MAX_NOTE_LENGTH } from '../../domain/text/typedText';
import { LimitedTextField } from '../forms/LimitedTextField';

interface Props {
  value: string;
  onChangeText(note: string): void;
}

export const NoteField = (text: Props) => (
  <LimitedTextField
    {...text}
    multiline
    label="Note"
    placeholder="What you heard, and where it came from"
    maxLength={MAX_NOTE_LENGTH}
  />
);
