import { View } from 'react-native';
import { Caption, GrowingInput, Icon, Row, Text, Touchable } from '../../components/ui';
import type { PagePart } from '../../documents';
import type { FreshLetter } from '../../services/case/letterWriting';
import { FONTS, RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import type { Contact, LetterText } from '../../types';
import { useAppNavigation } from '../routes';

const FIELDS: Record<keyof LetterText, { label: string; placeholder: string; isLine?: true }> = {
  subject: { label: 'Subject', placeholder: 'Subject', isLine: true },
  salutation: { label: 'Greeting', placeholder: 'Greeting', isLine: true },
  opening: { label: 'What has happened', placeholder: 'What has happened' },
  closing: { label: 'What you ask for', placeholder: 'What you ask for' },
  signOff: { label: 'Sign-off', placeholder: 'Sign-off', isLine: true },
  postscript: { label: 'P.S.', placeholder: 'Add a P.S.' },
};

interface Props {
  letter: FreshLetter;
  text: LetterText;
  onEdit(part: keyof LetterText, typed: string): void;
}

function Recipient({ contact, lines }: { contact: Contact; lines: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const prompt = contact.name ? 'Add their address' : 'Add their name and address';
  return (
    <Touchable
      aria-label={contact.name && contact.address ? `Edit recipient: ${lines}` : prompt}
      onPress={() => navigation.navigate('Contact', { role: contact.role })}
      style={styles.address}
    >
      {!!lines && <Text weight="medium">{lines}</Text>}
      {!(contact.name && contact.address) && (
        <Row style={styles.gap}>
          <Icon name="plus" size={12} color="accent" />
          <Text weight="medium" color="accent">
            {prompt}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

function FixedPart({
  part,
  contact,
}: {
  part: Extract<PagePart, { text: string }>;
  contact: Contact;
}) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { kind, text } = part;
  const side = part.alignRight && styles.right;

  if (kind === 'recipient') {
    return <Recipient contact={contact} lines={text} />;
  }
  if (kind === 'sender') {
    return (
      <Touchable
        aria-label={`Edit sender: ${text}`}
        onPress={() => navigation.navigate('Profile')}
        style={styles.address}
      >
        <Text size="caption" style={side}>
          {text}
        </Text>
      </Touchable>
    );
  }
  return kind === 'smallPrint' || kind === 'enclosure' ? (
    <Caption>{text}</Caption>
  ) : (
    <Text
      color={kind === 'reference' ? 'muted' : 'text'}
      style={[side, kind === 'name' && styles.signed]}
    >
      {text}
    </Text>
  );
}

/** The letter in the order in which it prints. Its text is edited in place. */
export function LetterPage({ letter: { page, evidence }, text, onEdit }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <Row>
        <Icon name="pen" size={10} color="muted" />
        <Caption>Tap the text to change it</Caption>
      </Row>
      {!page.some(({ kind }) => kind === 'recipient') && (
        <Recipient contact={evidence.recipient} lines="" />
      )}
      {page.map(part => {
        if ('text' in part) {
          return <FixedPart key={part.kind} part={part} contact={evidence.recipient} />;
        }
        const { label, placeholder, isLine } = FIELDS[part.kind];
        return (
          <GrowingInput
            key={part.kind}
            aria-label={label}
            placeholder={placeholder}
            submitBehavior={isLine && 'blurAndSubmit'}
            style={part.kind === 'subject' && styles.subject}
            value={text[part.kind]}
            onChangeText={typed => onEdit(part.kind, isLine ? typed.replace(/\s*\n/g, ' ') : typed)}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  paper: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: SPACE.xs,
    backgroundColor: palette.dialog,
  },
  address: { gap: SPACE.xs, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  gap: {
    alignSelf: 'flex-start',
    padding: SPACE.md,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: RADIUS.box,
  },
  right: { textAlign: 'right' },
  subject: { fontFamily: FONTS.semibold },
  signed: { marginTop: SPACE.sm },
}));
