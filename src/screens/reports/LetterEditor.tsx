import { View } from 'react-native';
import { Caption, Divider, GrowingInput, Icon, Row } from '../../components/ui';
import type { LetterText } from '../../documents';
import { countOf } from '../../domain/format';
import { FONTS, RADIUS, SPACE, themedStyles } from '../../theme';
import type { Evidence } from '../../types';

interface Props {
  evidence: Evidence;
  text: LetterText;
  onChange(text: LetterText): void;
}

const inOneLine = (...parts: string[]) =>
  parts
    .flatMap(part => part.split('\n'))
    .filter(Boolean)
    .join(', ');

export function LetterEditor({ evidence: { profile, incidents }, text, onChange }: Props) {
  const styles = useStyles();
  const bind = (part: keyof LetterText) => ({
    value: text[part],
    onChangeText: (typed: string) => onChange({ ...text, [part]: typed }),
  });

  return (
    <>
      <View>
        <Caption>From: {inOneLine(profile.fullName, profile.unit, profile.address)}</Caption>
        <Caption>To: {inOneLine(profile.recipientName, profile.recipientAddress)}</Caption>
      </View>
      <Divider />
      <Row>
        <Icon name="pen" size={11} color="accent" />
        <Caption color="accent">Tap the text to edit it.</Caption>
      </Row>
      <GrowingInput aria-label="Subject" style={styles.subject} {...bind('subject')} />
      <GrowingInput aria-label="Letter text before the table" {...bind('opening')} />
      <Row style={styles.table}>
        <Icon name="table-list" size={14} color="muted" />
        <Caption size="body">Table of {countOf(incidents.length, 'incident')}</Caption>
      </Row>
      <GrowingInput aria-label="Letter text after the table" {...bind('closing')} />
      <Divider />
      <Caption>
        The PDF adds the addresses, the date, room to sign, the reference-only disclaimer and your
        calibration offset.
      </Caption>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  subject: { fontFamily: FONTS.semibold },
  table: {
    padding: SPACE.md,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: RADIUS.box,
  },
}));
