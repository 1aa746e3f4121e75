import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm(): void;
}

export const ConfirmDialog = ({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: Question & { onClose(): void }) => (
  <Overlay title={title} place="center" onClose={onClose}>
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" size="lead" weight="semibold">
        {title}
      </Text>
      <Text color="muted" style={styles.body}>
        {body}
      </Text>
      <ButtonRow>
        <Button label="Cancel" kind="outlined" onPress={onClose} />
        <Button
          label={confirmLabel}
          kind="destructive"
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </ButtonRow>
    </ScrollView>
  </Overlay>
);

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: 20 },
  body: { marginBottom: SPACE.md },
});
