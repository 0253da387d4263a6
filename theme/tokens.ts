// Every colour, size and typeface. LOOK.md explains them.
import type { GameKind } from '../domain/games/game';
import { OPERATOR } from '../operator';

export const PALETTE = {
  ...OPERATOR.colors,
  card: '#1D1C21',
  input: '#28272C',
  outline: '#6E6D74',
  text: '#E6E6E9',
  quiet: '#A3A2A8',
  good: '#63B896',
  waiting: '#F5A623',
  error: '#F0788F',
  demo: '#B9A2F9',
  scrim: '#000000B3',
} as const;

export type Tone =
  'text' | 'quiet' | 'link' | 'good' | 'waiting' | 'error' | 'onAction' | 'page' | 'demo';

/** A tone as a faint background for text of the same tone. */
export function tint(tone: Tone): string {
  return `${PALETTE[tone]}1F`;
}

/** A badge without a `mark` shows the ticket's number of draws. */
export const GAME_LOOK: Record<GameKind, { color: string; mark?: string }> = {
  lotto: { color: '#FFD23F', mark: '6/49' },
  jackpot: { color: '#F0A35E', mark: '5+2' },
  annuity: { color: '#5CC8E8', mark: '7' },
  annuityYear: { color: '#8FD6A8' },
  keno: { color: '#D98BE0', mark: '70' },
};

export const SPACING = { xs: 4, s: 8, sm: 12, m: 16, l: 24, xl: 32 } as const;
export const RADIUS = { control: 8, card: 12, sheet: 20, round: 999 } as const;
export const TOUCH_TARGET = { least: 44, button: 48 } as const;
export const MAX_PAGE_WIDTH = 560;

export const TEXT_SIZE = {
  small: 12,
  note: 14,
  body: 16,
  lead: 20,
  title: 26,
  amount: 44,
} as const;
export const TYPEFACE = {
  regular: 'Bricolage400',
  medium: 'Bricolage600',
  bold: 'Bricolage700',
} as const;
