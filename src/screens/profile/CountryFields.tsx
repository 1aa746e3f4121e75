import { StyleSheet, View } from 'react-native';
import { Row, SelectField } from '../../components/ui';
import { regionsOf } from '../../documents';
import {
  COUNTRIES,
  COUNTRY_CODES,
  countryFields,
  placeOf,
  regionFields,
} from '../../domain/profile/countries';
import { lacksState } from '../../domain/profile/formRules';
import { useProfile } from '../../hooks';
import { SPACE } from '../../theme';
import type { Country } from '../../types';
import { useSaveProfile } from '../forms/useSave';

const COUNTRY_OPTIONS = COUNTRY_CODES.map(value => ({ value, label: COUNTRIES[value].name }));

const REGION_LABELS: Partial<Record<Country, string>> = {
  AU: 'State or territory',
  CA: 'Province or territory',
  GB: 'Nation',
  US: 'State',
};

/** For a letter, a missing US state is marked. */
export function CountryFields({ isForLetter }: { isForLetter?: boolean }) {
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const { country, region } = placeOf(profile);
  const regionLabel = REGION_LABELS[country];
  const regions = [
    { value: null, label: 'Choose' },
    ...regionsOf(country).map(({ code, name }) => ({ value: code, label: name })),
  ];

  return (
    <Row wrap style={styles.pair}>
      <View style={styles.half}>
        <SelectField
          label="Country"
          options={COUNTRY_OPTIONS}
          value={country}
          onChange={next => saveProfile(countryFields(next))}
        />
      </View>
      {regionLabel && (
        <View style={styles.half}>
          <SelectField
            label={regionLabel}
            options={regions}
            value={region}
            error={isForLetter && lacksState(profile) ? 'The letter needs your state.' : undefined}
            onChange={next => saveProfile(regionFields(country, next))}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', rowGap: SPACE.md },
  half: { flexGrow: 1, minWidth: 160, maxWidth: '100%' },
});
