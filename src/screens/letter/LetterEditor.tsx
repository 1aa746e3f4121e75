import { View } from 'react-native';
import { Caption, Divider, GrowingInput, Icon, Row } from '../../components/ui';
import { homeOf, type LetterText, MAX_LETTER_ROWS } from '../../documents';
import { countOf } from '../../domain/text/format';
import { FONTS, RADIUS, SPACE, themedStyles } from '../../theme';
import type { Evidence } from '../../types';

interface Props {
  evidence: Evidence;
  text: LetterText;
  reference: string;
  onChange(text: LetterText): void;
}

export function LetterEditor({
  evidence: { profile, incidents },
  text,
  reference,
  onChange,
}: Props) {
  const styles = useStyles();
  const bind = (part: keyof LetterText) => ({
    value: text[part],
    onChangeText: (typed: string) => onChange({ ...text, [part]: typed }),
  });

  const counted = countOf(incidents.length, 'incident');

  return (
    <>
      <Caption>
        From: {profile.fullName}, {homeOf(profile)}
      </Caption>
      <Divider />
      <GrowingInput
        aria-label="Subject"
        placeholder="Subject"
        style={styles.subject}
        {...bind('subject')}
      />
      <GrowingInput
        aria-label="Letter text before the table"
        placeholder="Your greeting and complaint"
        {...bind('opening')}
      />
      <View style={styles.table}>
        <Row>
          <Icon name="table-list" size={14} color="muted" />
          <Caption size="body" weight="medium">
            Table of {incidents.length > MAX_LETTER_ROWS && `the ${MAX_LETTER_ROWS} longest of `}
            {counted}
          </Caption>
        </Row>
        <Caption>{reference}</Caption>
      </View>
      <GrowingInput
        aria-label="Letter text after the table"
        placeholder="Your request and sign-off"
        {...bind('closing')}
      />
      <Divider />
      <Caption>
        The PDF adds the addresses, the date and room to sign. It encloses the table and your
        calibration offset.
      </Caption>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  subject: { fontFamily: FONTS.semibold },
  table: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: RADIUS.box,
  },
}));
