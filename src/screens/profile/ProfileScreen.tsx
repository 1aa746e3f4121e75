import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Content, Footer } from '../../components/layout';
import { Button, Card, NoticeCard, showToast, SwitchRow } from '../../components/ui';
import { datelineNeedsTown, offersEnglish } from '../../documents';
import { lacksState, letterProfileSchema, type ProfileText } from '../../domain/profile/formRules';
import { tidyText } from '../../domain/text/typedText';
import { useProfile } from '../../hooks';
import { useSaveProfile } from '../forms/useSave';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { CountryFields } from './CountryFields';
import { DetailsCard } from './DetailsCard';
import { Envelope } from './Envelope';
import { ProfileField } from './ProfileField';
import { QuietHoursOffer } from './QuietHoursOffer';
import { RecipientCard } from './RecipientCard';

const TEXT_FIELDS = Object.keys(letterProfileSchema.shape) as (keyof ProfileText)[];

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const thenLetter = route.params?.thenLetter;
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, trigger } = useForm<ProfileText>({
    defaultValues: profile,
    mode: 'onChange',
    // Only a letter needs any field.
    resolver: thenLetter && zodResolver(letterProfileSchema),
  });

  useEffect(() => {
    trigger();
  }, [trigger]);

  const finish = handleSubmit(async values => {
    const texts = Object.fromEntries(TEXT_FIELDS.map(name => [name, tidyText(values[name])]));
    if (!(await saveProfile(texts))) {
      return;
    }
    if (thenLetter) {
      navigation.popTo('Letter', thenLetter);
    } else {
      navigation.goBack();
      showToast('done', 'Profile saved');
    }
  });

  return (
    <StackPage title="Profile">
      <Content>
        {thenLetter && (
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
            hint="Only if the address above leaves it out."
          />
          {!!profile.address && <Envelope profile={profile} />}
          <CountryFields isForLetter={!!thenLetter} />
          {offersEnglish(profile) && (
            <SwitchRow
              label="Documents in English"
              help="Otherwise letters and reports are in French."
              value={profile.prefersEnglish}
              onChange={prefersEnglish => saveProfile({ prefersEnglish })}
            />
          )}
          {datelineNeedsTown(profile) && (
            <ProfileField
              control={control}
              name="town"
              label="Town"
              hint="Letters here give it before the date."
            />
          )}
        </Card>
        <RecipientCard control={control} thenLetter={thenLetter} />
        <Card title="The noise">
          <ProfileField
            control={control}
            name="sourceDescription"
            label="Where does the noise come from?"
            hint="Optional, such as “Flat 5B, directly above”. Write it in your letter’s language."
            autoCapitalize="sentences"
            multiline
          />
          <QuietHoursOffer />
        </Card>
        <DetailsCard control={control} />
      </Content>
      <Footer>
        <Button
          label={thenLetter ? 'Save and continue' : 'Save'}
          whyDisabled={thenLetter && lacksState(profile) && 'Choose your state first.'}
          onPress={finish}
        />
      </Footer>
    </StackPage>
  );
}
