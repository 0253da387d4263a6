// Ways out of the app: the dialler, the mail program and the browser.
import { Linking } from 'react-native';

/** The national help line. It is bundled, so that it shows offline and behind a declined age gate. */
export const HELP_LINE = { number: '0800 1 37 27 00', site: 'check-dein-spiel.de' } as const;

export function phoneLink(number: string): string {
  // "+49 (0) 30 …" is dialled without its bracketed zero.
  return `tel:${number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}

/** Not expo-linking's, which on the web replaces the app's page and loses an open slip. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
