import { StyleSheet, View } from 'react-native';
import { Row, SelectField } from '../../components/ui';
import { regionsOf } from '../../documents';
import {
  COUNTRIES,
  COUNTRY_CODES,
  countryFields,
  letterChoiceOf,
  regionFields,
} from '../../domain/profile/countries';
import { SPACE } from '../../theme';
import type { Country, Profile } from '../../types';

const COUNTRY_OPTIONS = COUNTRY_CODES.map(value => ({ value, label: COUNTRIES[value].name }));

const REGION_LABELS: Partial<Record<Country, string>> = {
  AU: 'State or territory',
  CA: 'Province or territory',
  GB: 'Nation',
  US: 'State',
};

export function CountryFields({
  profile,
  onChange,
}: {
  profile: Profile;
  onChange(changes: Partial<Profile>): void;
}) {
  const { country, region } = letterChoiceOf(profile);
  const regionLabel = REGION_LABELS[country];
  const regions = [
    { value: null, label: country === 'US' ? 'Choose' : 'Not given' },
    ...regionsOf(country).map(({ code, name }) => ({ value: code, label: name })),
  ];

  return (
    <Row wrap style={styles.pair}>
      <View style={styles.half}>
        <SelectField
          label="Country"
          options={COUNTRY_OPTIONS}
          value={country}
          onChange={next => onChange(countryFields(next))}
        />
      </View>
      {regionLabel && (
        <View style={styles.half}>
          <SelectField
            label={regionLabel}
            options={regions}
            value={region}
            onChange={next => onChange(regionFields(country, next))}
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
