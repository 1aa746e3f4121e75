import { useProfile } from '../../hooks';
import { useAppNavigation } from '../routes';
import { Hint } from './Hint';

/** A report takes one tap, so nothing else asks whose it is, and nobody can act on it without that. */
export function MissingSender() {
  const navigation = useAppNavigation();
  const { fullName, address } = useProfile();
  const missing = [!fullName && 'name', !address && 'address'].filter(Boolean);

  return (
    missing.length > 0 && (
      <Hint
        text={`The report does not give your ${missing.join(' or ')} yet.`}
        label={missing.length > 1 ? 'Add them' : 'Add it'}
        onPress={() => navigation.navigate('Profile')}
      />
    )
  );
}
