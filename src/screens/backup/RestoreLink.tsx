import { useState } from 'react';
import { LinkButton } from '../../components/ui';
import { useQuery } from '../../hooks';
import { RestoreSheet } from './RestoreSheet';

/** For the welcome screen of a new phone. */
export function RestoreLink() {
  const [isOpen, setIsOpen] = useState(false);
  const present = useQuery(database => database.storage.counts(), []);
  return (
    <>
      <LinkButton label="Restore a backup" onPress={() => setIsOpen(true)} />
      {isOpen && <RestoreSheet present={present} onClose={() => setIsOpen(false)} />}
    </>
  );
}
