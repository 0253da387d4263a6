// The device's secure randomness.
import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomBytes } from '../domain/slips/quickTip';

// Not `getRandomBytes`, which falls back to Math.random in development.
export const secureBytes: RandomBytes = (count) => getRandomValues(new Uint8Array(count));

export function newId(): string {
  return randomUUID();
}
