import { ScrollView, StyleSheet } from 'react-native';
import { Button, Caption, Fill, Sheet, Text, Tile } from '../../components/ui';
import type { DraftUpdate } from '../../domain/case/drafts';
import { SPACE } from '../../theme';

interface Props {
  update: DraftUpdate;
  onAccept(): void;
  onClose(): void;
}

export function ChangedFactsSheet({ update: { updated, kept }, onAccept, onClose }: Props) {
  function accept() {
    onClose();
    onAccept();
  }

  return (
    <Sheet
      title="What has changed"
      onClose={onClose}
      footer={<Button label="Bring up to date" onPress={accept} />}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
        {kept.map(({ mine, fresh }, index) => (
          <Tile key={index} stripe="near">
            <Fill style={styles.passage}>
              <Caption weight="semibold" color="nearText">
                Your own words stay. Check them yourself.
              </Caption>
              <Text>{mine}</Text>
              <Caption>{fresh ? `The facts now: ${fresh}` : 'This no longer applies.'}</Caption>
            </Fill>
          </Tile>
        ))}
        {updated.map(({ mine, fresh }, index) => (
          <Tile key={index} stripe="accent">
            <Fill style={styles.passage}>
              <Caption>{mine ? `Was: ${mine}` : 'New'}</Caption>
              <Text>{fresh || 'This will be taken out.'}</Text>
            </Fill>
          </Tile>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  passage: { gap: SPACE.xs },
});
