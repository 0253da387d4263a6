// The national help line. It is bundled, so that it shows offline and behind a declined age gate.
import * as Linking from 'expo-linking';

export const HELP_LINE = { number: '0800 1 37 27 00', site: 'check-dein-spiel.de' } as const;

export async function callHelpLine(): Promise<void> {
  await Linking.openURL(`tel:${HELP_LINE.number.replaceAll(' ', '')}`);
}

export async function openHelpSite(): Promise<void> {
  await Linking.openURL(`https://www.${HELP_LINE.site}`);
}
