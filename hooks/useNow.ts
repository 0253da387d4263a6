// The backend's time, for screens whose content turns with a deadline.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { MINUTE_MS } from '../domain/common/dates';
import { onForeground } from '../services/deviceEvents';
import { useClock } from '../stores/appStores';

/** For a tap. What is rendered takes `useNow`. */
export function currentTime(): number {
  return useClock.getState().now();
}

/** Ticks on each full `step`, which is when deadlines fall, and only while its screen is in view. */
export function useNow(step: number = MINUTE_MS): number {
  const [now, setNow] = useState(currentTime);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = (): void => {
        const time = currentTime();
        setNow((shown) => (Math.floor(shown / step) === Math.floor(time / step) ? shown : time));
        clearTimeout(timer);
        timer = setTimeout(tick, step - (time % step));
      };
      tick();
      const stops = [() => clearTimeout(timer), onForeground(tick), useClock.subscribe(tick)];
      return () => stops.forEach((stop) => stop());
    }, [step])
  );
  return now;
}
