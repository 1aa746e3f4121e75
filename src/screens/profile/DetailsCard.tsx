import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { Caption, Card, type Option } from '../../components/ui';
import type { ProfileText } from '../../domain/profile/formRules';
import { useProfile } from '../../hooks';
import type { Profile } from '../../types';
import { ChipField } from '../forms/ChipField';
import { useSaveProfile } from '../forms/useSave';
import { NoiseSinceField } from './NoiseSinceField';
import { ProfileField } from './ProfileField';

const TENURES: Option<Profile['tenure']>[] = [
  { value: 'tenant', label: 'I rent' },
  { value: 'owner', label: 'I own' },
];

const DETAILS = [
  'phone',
  'email',
  'tenure',
  'noiseSince',
  'householdEffect',
  'phonePlace',
] as const;

/** What no letter needs, but each is the better for. It is folded away until it is asked for. */
export function DetailsCard({ control }: { control: Control<ProfileText> }) {
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const [isOpen, setIsOpen] = useState(false);
  const given = DETAILS.filter(name => profile[name]).length;

  if (!isOpen) {
    return (
      <Card
        title="Optional details"
        action={{
          label: given > 0 ? 'Edit details' : 'Add details',
          onPress: () => setIsOpen(true),
        }}
      >
        <Caption>
          How to reach you, and what the noise does to your household. They make a letter stronger.
          {given > 0 && ` ${given} of ${DETAILS.length} filled in.`}
        </Caption>
      </Card>
    );
  }
  return (
    <Card title="Optional details">
      <ProfileField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <ProfileField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <ChipField
        label="Your home"
        options={TENURES}
        value={profile.tenure}
        onChange={tenure => saveProfile({ tenure: tenure === profile.tenure ? null : tenure })}
      />
      <NoiseSinceField
        value={profile.noiseSince}
        onChange={noiseSince => saveProfile({ noiseSince })}
      />
      <ProfileField
        control={control}
        name="householdEffect"
        label="How does it affect your household?"
        hint="A sentence in your letter’s language, such as “My daughter is tired at school.”"
        autoCapitalize="sentences"
        autoCorrect
        multiline
      />
      <ProfileField
        control={control}
        name="phonePlace"
        label="Where does the phone lie at night?"
        hint="Such as “Bedside table, windows shut”."
        autoCapitalize="sentences"
      />
    </Card>
  );
}
