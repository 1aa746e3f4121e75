import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from './useRuntime';

/** Free space, read when the screen comes into view and when records change between sessions. */
export function useFreeBytes() {
  const { device, stores } = useRuntime();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const read = () =>
        stores.shell.getState().inFront && device.files.freeBytes().then(setFreeBytes);
      const readIfIdle = () => stores.monitoring.getState().status !== 'recording' && read();
      const stops = [stores.shell.subscribe(read), stores.revision.subscribe(readIfIdle)];
      read();
      return () => stops.forEach(stop => stop());
    }, [device, stores]),
  );
  return freeBytes;
}
