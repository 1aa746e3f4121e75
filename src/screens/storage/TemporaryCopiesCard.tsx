import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { attempt, Caption, Card, showToast } from '../../components/ui';
import { formatBytes } from '../../domain/text/format';
import { useRuntime } from '../../hooks';

export function TemporaryCopiesCard() {
  const { deletion } = useRuntime();
  const [bytes, setBytes] = useState(0);

  useFocusEffect(
    useCallback(() => {
      // A copy may go while they are counted.
      deletion.bytesOfTemporaryCopies().then(setBytes, () => {});
    }, [deletion]),
  );

  async function remove() {
    if (await attempt('Could not remove the copies', deletion.removeTemporaryCopies)) {
      showToast('done', `${formatBytes(bytes)} freed`);
      setBytes(0);
    }
  }

  return (
    bytes > 0 && (
      <Card title="Temporary copies" action={{ label: 'Remove', onPress: remove }}>
        <Caption>
          Copies of what you have played or sent take {formatBytes(bytes)}. The originals stay.
        </Caption>
      </Card>
    )
  );
}
