// The time, for screens whose content turns with a deadline.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { MINUTE_MS } from '../domain/dates';
import { onForeground } from '../services/deviceEvents';

/** Ticks on each full `step`, which is when deadlines fall, and only while its screen is in view. */
export function useNow(step: number = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = (): void => {
        const time = Date.now();
        setNow((shown) => (Math.floor(shown / step) === Math.floor(time / step) ? shown : time));
        clearTimeout(timer);
        timer = setTimeout(tick, step - (time % step));
      };
      tick();
      const stopListening = onForeground(tick);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    }, [step])
  );
  return now;
}
