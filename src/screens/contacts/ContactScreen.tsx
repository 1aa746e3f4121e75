import { useState } from 'react';
import { Content, Footer } from '../../components/layout';
import { attempt, Button, TextField } from '../../components/ui';
import { tidyText } from '../../domain/text/typedText';
import { useProfile, useRuntime } from '../../hooks';
import { contactOf } from '../../services/case/contacts';
import type { Contact } from '../../types';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { ReferenceField } from './ReferenceField';
import { roleLabelOf, ROLES } from './roles';

/** Every keystroke is saved, so there is nothing to lose by leaving. */
export function ContactScreen({ route, navigation }: ScreenProps<'Contact'>) {
  const { role } = route.params;
  const { contacts, database } = useRuntime();
  const profile = useProfile();
  const [typed, setTyped] = useState(() => contactOf(database, profile, role));

  const save = ({ name, address, reference }: Contact) =>
    attempt('Could not save the contact', () =>
      contacts.save(role, {
        name: tidyText(name),
        address: tidyText(address),
        reference: tidyText(reference),
      }),
    );

  const bind = (field: Exclude<keyof Contact, 'role'>) => ({
    autoCorrect: false,
    value: typed[field],
    onChangeText(text: string) {
      setTyped({ ...typed, [field]: text });
      save({ ...typed, [field]: text });
    },
  });

  return (
    <StackPage kind="Contact" title={roleLabelOf(role, profile)}>
      <Content>
        <TextField
          label="Their name"
          hint={ROLES[role].nameHint}
          autoCapitalize="words"
          {...bind('name')}
        />
        <TextField
          label="Their address"
          hint="Line by line, as on an envelope."
          autoCapitalize="words"
          multiline
          {...bind('address')}
        />
        {role !== 'neighbour' && <ReferenceField {...bind('reference')} />}
      </Content>
      <Footer>
        <Button label="Save" onPress={async () => (await save(typed)) && navigation.goBack()} />
      </Footer>
    </StackPage>
  );
}
