import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { attempt, Caption, Card } from '../../components/ui';
import type { ProfileText } from '../../domain/profile/formRules';
import { useProfile, useRuntime } from '../../hooks';
import { recipientRoleOf } from '../../services/case/contacts';
import { roleLabelOf, roleOptionsOf, ROLES } from '../contacts/roles';
import { ChipField } from '../forms/ChipField';
import { type Routes, useAppNavigation } from '../routes';
import { ProfileField } from './ProfileField';

interface Props {
  control: Control<ProfileText>;
  thenLetter: Routes['Letter'] | undefined;
}

/** The contact last written to. Until there is one, it asks who the first will be. */
export function RecipientCard({ control, thenLetter }: Props) {
  const { contacts } = useRuntime();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const [isNew] = useState(!profile.recipientName);
  const role = recipientRoleOf(profile);
  const asksWho = isNew && !thenLetter?.letter;

  return (
    <Card
      title={asksWho ? 'Who you write to' : `To: ${roleLabelOf(role, profile)}`}
      action={
        isNew
          ? undefined
          : { label: 'All contacts', onPress: () => navigation.navigate('Contacts') }
      }
    >
      {asksWho && (
        <ChipField
          label="Who is it?"
          options={roleOptionsOf(profile)}
          value={role}
          onChange={next =>
            attempt('Could not save the profile', () => contacts.identifyRecipient(next))
          }
        />
      )}
      {/* Not the field's hint, which gives way to the error just when it is needed. */}
      <Caption>{ROLES[role].nameHint}</Caption>
      <ProfileField control={control} name="recipientName" label="Recipient name" />
      <ProfileField
        control={control}
        name="recipientAddress"
        label="Recipient address"
        error={
          thenLetter && isNew && role !== 'neighbour' && !profile.recipientAddress
            ? 'Add it, unless the letter goes by email or by hand.'
            : undefined
        }
        multiline
      />
    </Card>
  );
}
