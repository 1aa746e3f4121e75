import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from './useRuntime';

const READ_EVERY_MS = 3000;

/** Free space, read when the screen comes into view, and kept up to date between sessions. */
export function useFreeBytes() {
  const { device, stores } = useRuntime();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const read = () =>
        stores.shell.getState().inFront && device.files.freeBytes().then(setFreeBytes);
      const readIfIdle = () => stores.monitoring.getState().status !== 'recording' && read();
      const stops = [stores.shell.subscribe(read), stores.revision.subscribe(readIfIdle)];
      const timer = setInterval(readIfIdle, READ_EVERY_MS);
      read();
      return () => {
        clearInterval(timer);
        stops.forEach(stop => stop());
      };
    }, [device, stores]),
  );
  return freeBytes;
}
