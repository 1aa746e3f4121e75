import { type ComponentProps, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
  const ownStyle = spreadsheetStyleOf(profile);

  function choose(style: CsvStyle) {
    setAsking(false);
    onExport(style);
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
      {isAsking && (
        <Sheet title="What will open the file?" onClose={() => setAsking(false)}>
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACE.sm, padding: SPACE.md },
});
