// Whether the player has asked for less motion.
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useCalm(): boolean {
  const [calm, setCalm] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setCalm);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setCalm);
    return () => subscription.remove();
  }, []);
  return calm;
}
