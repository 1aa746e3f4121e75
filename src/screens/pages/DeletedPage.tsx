import { EmptyState } from '../../components/ui';
import { useAppNavigation } from '../routes';
import { StackPage } from './StackPage';

export function DeletedPage({ title }: { title: string }) {
  const navigation = useAppNavigation();
  return (
    <StackPage title={title}>
      <EmptyState
        icon="trash-can"
        title={`${title} deleted`}
        help="It is no longer on this phone."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </StackPage>
  );
}
