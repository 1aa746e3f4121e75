import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_MS = 400;

/** Takes no touch for a moment after it appears, so a double tap's second half cannot land on it. */
export function TapGuard(props: ViewProps) {
  const [isSettled, setSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View {...props} pointerEvents={isSettled ? 'auto' : 'box-only'} />;
}
