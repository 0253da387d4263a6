// What the app knows about the lottery company that runs it. The values are in operator.ts.
import * as z from 'zod';

import { languageSchema } from './language';

export const LEGAL_PAGES = ['imprint', 'privacy', 'terms', 'accessibility'] as const;

/** Every made-up name, address and number of the sample has one of these in it. */
const SAMPLE_MARKS = /\bMuster|\.example\b|^0000/;
const isOwn = z.refine<string>((value) => !SAMPLE_MARKS.test(value), 'Still the sample');
const text = z.string().regex(/\S/, 'Blank').check(isOwn);
const link = z.url({ protocol: /^https$/, error: 'Not an https address' }).check(isOwn);
const color = z.string().regex(/^#[\da-f]{6}$/i, 'Not #RRGGBB');

const textsSchema = z.object({
  /** Under the icon, and on the age gate. */
  appName: text,
  /** Where players must live. It follows the word "in". */
  state: text,
  complaints: text,
  /** How a win is paid out or collected. */
  collectHow: text,
  /** By when a win must be claimed. */
  collectBy: text,
  /** How an annuity is paid. */
  annuity: text,
});

const profileSchema = z.object({
  /** While true, the app says that these details are made up. */
  sample: z.boolean().refine((sample) => !sample, 'Still true'),
  /** The short name that players know. Sentences use it without an article. */
  name: text,
  /** The licence holder's full name. */
  company: text,
  contact: z.object({ address: text, phone: text, email: z.email().check(isOwn) }),
  /** The register court and number. */
  register: text,
  /** The "Erlaubnis": who granted it, and on which day. */
  licence: z.object({ authority: text, date: z.iso.date('Not a date as YYYY-MM-DD') }),
  /** The part of the stakes that each lottery pays out. */
  payoutRates: z.array(z.object({ lottery: text, percent: z.number().min(1).max(100) })).min(1),
  links: z.record(z.enum(LEGAL_PAGES), link),
  /** LOOK.md says where each is used. */
  colors: z.object({ page: color, action: color, onAction: color, link: color, news: color }),
  texts: z.record(languageSchema, textsSchema),
});

export type OperatorProfile = z.infer<typeof profileSchema>;

/** What keeps these details from being shown to real players, one line for each field. */
export function releaseFaults(profile: OperatorProfile): string[] {
  const issues = profileSchema.safeParse(profile).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}
