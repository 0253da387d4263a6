// What the app knows about the lottery company that runs it. The values are in operator.ts.
import type { Language } from './language';

export const LEGAL_PAGES = ['imprint', 'privacy', 'terms', 'accessibility'] as const;

export interface OperatorTexts {
  /** Under the icon, and on the age gate. */
  appName: string;
  /** Where players must live. It follows the word "in". */
  state: string;
  complaints: string;
  /** How a win is paid out or collected. It is shown with every win. */
  collectHow: string;
  /** By when a win must be claimed. It is shown with every win. */
  collectBy: string;
  /** How an annuity is paid. */
  annuity: string;
}

export interface OperatorProfile {
  /** While true, the app says that these details are made up. */
  sample: boolean;
  /** The short name that players know. */
  name: string;
  /** The licence holder's full name. */
  company: string;
  contact: { address: string; phone: string; email: string };
  /** The register court and number. */
  register: string;
  /** The "Erlaubnis": who granted it, and on which day (YYYY-MM-DD). */
  licence: { authority: string; date: string };
  /** The part of the stakes that each lottery pays out. */
  payoutRates: { lottery: string; percent: number }[];
  links: Record<(typeof LEGAL_PAGES)[number], string>;
  /** As #RRGGBB. LOOK.md says where each is used. */
  colors: Record<'page' | 'action' | 'onAction' | 'link' | 'news', string>;
  texts: Record<Language, OperatorTexts>;
}
