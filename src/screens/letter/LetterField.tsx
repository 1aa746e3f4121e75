import { StyleSheet } from 'react-native';
import { Fill, GrowingInput, Row, Text } from '../../components/ui';
import { hasOwnLabel } from '../../domain/case/drafts';
import { FONTS, SPACE } from '../../theme';
import type { LetterText } from '../../types';

const FIELDS: Record<keyof LetterText, { label: string; placeholder: string; isLine?: true }> = {
  subject: { label: 'Subject', placeholder: 'Subject', isLine: true },
  salutation: { label: 'Greeting', placeholder: 'Greeting', isLine: true },
  opening: { label: 'What has happened', placeholder: 'What has happened' },
  closing: { label: 'What you ask for', placeholder: 'What you ask for' },
  signOff: { label: 'Sign-off', placeholder: 'Sign-off', isLine: true },
  postscript: { label: 'P.S.', placeholder: 'Add a P.S.' },
};

interface Props {
  part: keyof LetterText;
  value: string;
  onChange(typed: string): void;
}

/** A part of the letter that is edited where it stands on the page. */
export function LetterField({ part, value, onChange }: Props) {
  const { label, placeholder, isLine } = FIELDS[part];
  return (
    <Row style={styles.row}>
      {part === 'postscript' && !!value && !hasOwnLabel(value) && (
        <Text aria-hidden style={styles.text}>
          {label}
        </Text>
      )}
      <Fill>
        <GrowingInput
          aria-label={label}
          placeholder={placeholder}
          submitBehavior={isLine && 'blurAndSubmit'}
          style={[styles.text, part === 'subject' && styles.subject]}
          value={value}
          onChangeText={typed => onChange(isLine ? typed.replace(/\s*\n/g, ' ') : typed)}
        />
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: SPACE.xs },
  text: { paddingVertical: 11 },
  subject: { fontFamily: FONTS.semibold },
});
