import { View } from 'react-native';
import { Caption, Icon, Row, Text, Touchable } from '../../components/ui';
import type { PagePart } from '../../documents';
import { endsInName } from '../../domain/case/drafts';
import type { FreshLetter } from '../../services/case/letterWriting';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import type { Contact, LetterText } from '../../types';
import { useAppNavigation } from '../routes';
import { LetterField } from './LetterField';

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
      {!!(contact.name || contact.address) && <Text weight="medium">{lines}</Text>}
      {!(contact.name && contact.address) && (
        <Row style={styles.prompt}>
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
  const parts = page.filter(part => part.kind !== 'name' || !endsInName(text.signOff, part.text));
  return (
    <View style={styles.paper}>
      <Row style={styles.hint}>
        <Icon name="pen" size={10} color="muted" />
        <Caption>Tap the text to change it</Caption>
      </Row>
      {parts.map(part =>
        'text' in part ? (
          <View key={part.kind} style={styles.fixed}>
            <FixedPart part={part} contact={evidence.recipient} />
          </View>
        ) : (
          <LetterField
            key={part.kind}
            part={part.kind}
            value={text[part.kind]}
            onChange={typed => onEdit(part.kind, typed)}
          />
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  paper: {
    padding: SPACE.lg,
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: SPACE.xs,
    backgroundColor: palette.dialog,
  },
  hint: { marginBottom: SPACE.sm },
  fixed: { paddingVertical: 6 },
  address: { gap: SPACE.xs, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  prompt: {
    alignSelf: 'flex-start',
    padding: SPACE.md,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: RADIUS.box,
  },
  right: { textAlign: 'right' },
  signed: { marginTop: SPACE.sm },
}));
