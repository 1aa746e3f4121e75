import { Caption, Fill, NoticeCard, Segmented, Text, Tile } from '../../components/ui';
import { addresseesOf, type LetterDraft } from '../../documents';
import { addresseeFields, letterChoiceOf } from '../../domain/countries';
import type { Profile } from '../../types';
import { CountryFields } from '../common/CountryFields';

interface Props {
  profile: Profile;
  /** Missing until a US state is chosen. */
  legalBasis: LetterDraft['legalBasis'] | undefined;
  onChange(changes: Partial<Profile>): void;
}

export function TemplateChoice({ profile, legalBasis, onChange }: Props) {
  const { country, region, addressee } = letterChoiceOf(profile);

  return (
    <>
      <CountryFields profile={profile} onChange={onChange} />
      <Segmented
        label="Addressee"
        options={addresseesOf(country, region)}
        value={addressee}
        onChange={next => onChange(addresseeFields(next))}
      />
      {legalBasis ? (
        <Tile stripe="accent">
          <Fill>
            <Caption>Legal basis</Caption>
            <Text weight="semibold">{legalBasis.title}</Text>
            <Caption>{legalBasis.caveat} This is not legal advice.</Caption>
          </Fill>
        </Tile>
      ) : (
        <NoticeCard title="Choose your state" body="The letter refers to your state’s law." />
      )}
    </>
  );
}
