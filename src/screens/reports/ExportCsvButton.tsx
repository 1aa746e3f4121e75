import { type ComponentProps, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Button, LinkTile, Sheet } from '../../components/ui';
import { localeOf, spreadsheetStyleOf } from '../../documents';
import { useProfile } from '../../hooks';
import { SPACE } from '../../theme';
import type { CsvStyle, Language } from '../../types';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'German',
  pl: 'Polish',
  fr: 'French',
};

interface Props extends Omit<ComponentProps<typeof Button>, 'label' | 'onPress'> {
  onExport(style: CsvStyle): void;
}

/** Asks which file is wanted, but only where a spreadsheet would misread the standard one. */
export function ExportCsvButton({ onExport, ...button }: Props) {
  const profile = useProfile();
  const [isAsking, setAsking] = useState(false);
  const chosen = useRef<CsvStyle | null>(null);
  const ownStyle = spreadsheetStyleOf(profile);

  function exportChosen() {
    const style = chosen.current;
    chosen.current = null;
    if (style) {
      onExport(style);
    }
  }

  function choose(style: CsvStyle) {
    chosen.current = style;
    setAsking(false);
    // iOS drops a share sheet that opens while this sheet is still leaving.
    if (Platform.OS !== 'ios') {
      exportChosen();
    }
  }

  return (
    <>
      <Button
        label="Export CSV"
        icon="table"
        kind="outlined"
        {...button}
        onPress={() => (ownStyle === 'standard' ? onExport(ownStyle) : setAsking(true))}
      />
      <Sheet
        title="What will open the file?"
        visible={isAsking}
        onClose={() => setAsking(false)}
        onDismiss={exportChosen}
      >
        <ScrollView contentContainerStyle={styles.choices}>
          <LinkTile
            icon="table"
            title={`A spreadsheet in ${LANGUAGE_NAMES[localeOf(profile).language]}`}
            text="For Excel and the like. It has semicolons, and writes 62,5."
            onPress={() => choose(ownStyle)}
          />
          <LinkTile
            icon="file-csv"
            title="Other software"
            text="The standard CSV. It has commas, and writes 62.5."
            onPress={() => choose('standard')}
          />
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.sm, padding: SPACE.md },
});
