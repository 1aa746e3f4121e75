import { useState } from 'react';
import { Caption, Fill, NoticeCard, Segmented, Text, Tile } from '../../components/ui';
import { addresseesOf, type LetterDraft } from '../../documents';
import { addresseeFields, letterChoiceOf } from '../../domain/profile/countries';
import type { Profile } from '../../types';
import { CountryFields } from '../profile/CountryFields';

interface Props {
  profile: Profile;
  /** Missing until a US state is chosen. */
  legalBasis: LetterDraft['legalBasis'] | undefined;
  onChange(changes: Partial<Profile>): void;
}

export function TemplateChoice({ profile, legalBasis, onChange }: Props) {
  const { country, region, addressee } = letterChoiceOf(profile);

  const [opened] = useState({ addressee, recipientName: profile.recipientName });
  const mayBeWrong =
    addressee !== opened.addressee && profile.recipientName === opened.recipientName;

  return (
    <>
      <CountryFields profile={profile} onChange={onChange} />
      <Segmented
        label="Addressee"
        options={addresseesOf(country, region)}
        value={addressee}
        onChange={next => onChange(addresseeFields(next))}
      />
      <Text weight="medium">
        <Caption size="body">Addressed to </Caption>
        {profile.recipientName}
      </Text>
      {mayBeWrong && (
        <Caption role="alert" color="nearText">
          Is that still the right recipient? Edit profile changes the name and address.
        </Caption>
      )}
      {legalBasis ? (
        <>
          <Tile stripe="accent">
            <Fill>
              <Caption>Legal basis</Caption>
              <Text weight="semibold">{legalBasis.title}</Text>
            </Fill>
          </Tile>
          <Caption>{legalBasis.caveat} This is not legal advice.</Caption>
        </>
      ) : (
        <NoticeCard title="Choose your state" body="The letter refers to your state’s law." />
      )}
    </>
  );
}
