import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Content, Footer } from '../../components/layout';
import { Button, Card, NoticeCard, showToast } from '../../components/ui';
import { letterProfileSchema, type ProfileText } from '../../domain/profile/formRules';
import { tidyText } from '../../domain/text/typedText';
import { useProfile } from '../../hooks';
import { useSaveProfile } from '../forms/useSave';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { CountryFields } from './CountryFields';
import { ProfileField } from './ProfileField';
import { QuietHoursOffer } from './QuietHoursOffer';

const TEXT_FIELDS = Object.keys(letterProfileSchema.shape) as (keyof ProfileText)[];

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const selection = route.params?.thenLetter;
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, trigger } = useForm<ProfileText>({
    defaultValues: profile,
    mode: 'onChange',
    // Only a letter needs any field.
    resolver: selection && zodResolver(letterProfileSchema),
  });

  useEffect(() => {
    trigger();
  }, [trigger]);

  const finish = handleSubmit(async values => {
    if (
      !(await saveProfile(
        Object.fromEntries(TEXT_FIELDS.map(name => [name, tidyText(values[name])])),
      ))
    ) {
      return;
    }
    if (selection) {
      navigation.popTo('Letter', { selection });
    } else {
      navigation.goBack();
      showToast('done', 'Profile saved');
    }
  });

  return (
    <StackPage title="Profile">
      <Content>
        {selection && (
          <NoticeCard
            edge="accent"
            title="One step before your letter"
            body="Fill in the marked fields. They are kept for next time."
          />
        )}
        <Card title="You">
          <ProfileField control={control} name="fullName" label="Full name" autoComplete="name" />
          <ProfileField
            control={control}
            name="address"
            label="Address"
            hint="Line by line, as on an envelope."
            multiline
          />
          <ProfileField
            control={control}
            name="unit"
            label="Flat or unit"
            hint="Optional, such as “Flat 4B” or “Apt 12”."
          />
        </Card>
        <Card title="Where you live">
          <CountryFields profile={profile} onChange={saveProfile} />
          <QuietHoursOffer country={profile.country} />
        </Card>
        <Card title="The noise">
          <ProfileField
            control={control}
            name="sourceDescription"
            label="Where does the noise come from?"
            hint="Optional, such as “Flat 5B, directly above”. Write it in your letter’s language."
            autoCapitalize="sentences"
            multiline
          />
        </Card>
        <Card title="Who you write to">
          <ProfileField
            control={control}
            name="recipientName"
            label="Recipient name"
            hint="Your landlord, property manager, association or local authority."
          />
          <ProfileField
            control={control}
            name="recipientAddress"
            label="Recipient address"
            hint="Needed if you post the letter."
            multiline
          />
        </Card>
      </Content>
      <Footer>
        <Button label={selection ? 'Save and continue' : 'Save'} onPress={finish} />
      </Footer>
    </StackPage>
  );
}
