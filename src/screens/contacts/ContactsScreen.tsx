import { Content } from '../../components/layout';
import { Caption, LinkTile } from '../../components/ui';
import { useProfile, useQuery } from '../../hooks';
import { contactOf } from '../../services/case/contacts';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { roleOptionsOf } from './roles';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const profile = useProfile();
  const contacts = useQuery(
    database =>
      roleOptionsOf(profile).map(role => ({
        ...role,
        ...contactOf(database, profile, role.value),
      })),
    [profile],
  );

  return (
    <StackPage title="Contacts">
      <Content>
        {contacts.map(({ role, icon, label, name, reference }) => (
          <LinkTile
            key={role}
            icon={icon}
            title={label}
            text={`${name || 'Not added yet'}${reference && ` · ref. ${reference}`}`}
            onPress={() => navigation.navigate('Contact', { role })}
          />
        ))}
        <Caption centered>Each letter goes to its own contact’s address.</Caption>
      </Content>
    </StackPage>
  );
}
