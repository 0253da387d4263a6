// Phrases about slips and prizes that several screens put together from the texts.
import { todayBeside } from '../domain/dates';
import type { Draw } from '../domain/draw';
import type { Annuity, Game } from '../domain/game';
import { hasGrid } from '../domain/grids';
import { splitKenoClass, type WinRule } from '../domain/lotteries';
import { shareOf, type Play } from '../domain/slip';
import { playedDates } from '../domain/term';
import type { Wording } from './wording';

export function joined(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function shareName({ t }: Wording, share: number): string {
  const named = ({ 1: 'whole', 2: 'half', 4: 'quarter', 5: 'fifth' } as const)[share];
  return named ? t(`slip.share.${named}`) : t('slip.share.other', { share });
}

export function drawMoment({ t, format }: Wording, { drawAt }: Draw, now: number): string {
  const isToday = drawAt.startsWith(todayBeside(drawAt, now));
  return `${isToday ? t('common.today') : format.day(drawAt)} ${format.clock(drawAt)}`;
}

export function firstDrawPhrase({ t, format }: Wording, date: string | undefined): string {
  return date ? t('slip.from', { date: format.day(date) }) : t('slip.fromNext');
}

/** What a slip plays, without its numbers. */
export function slipOutline(wording: Wording, play: Play, game: Game | undefined): string {
  const { t } = wording;
  const addOns = play.addOns.map((id) => game?.addOnTerms[id]?.name ?? id);
  if (play.annual) return joined([shareName(wording, shareOf(play)), ...addOns]);
  return joined([
    play.system && t('slip.system', { id: play.system }),
    (!game || hasGrid(game.kind)) && t('slip.panels', { count: play.panels.length }),
    play.drawDays.map((day) => t(`weekday.${day}`)).join(', '),
    play.weeks > 1 && t('slip.weeks', { count: play.weeks }),
    ...addOns,
  ]);
}

export function termPhrase(
  wording: Wording,
  play: Play,
  game: Game | undefined,
  first: string | undefined
): string {
  if (!game?.annual || !first) return firstDrawPhrase(wording, first);
  const last = playedDates(play, game, first).at(-1) ?? first;
  return wording.t('slip.term', {
    first: wording.format.date(first),
    last: wording.format.date(last),
  });
}

export function className(
  { t }: Wording,
  rule: WinRule,
  winClass: number,
  count: number = 1
): string {
  const name =
    rule === 'keno'
      ? t('check.kenoClass', splitKenoClass(winClass))
      : t('check.class', { class: winClass });
  return count > 1 ? t('check.classTimes', { count, class: name }) : name;
}

export function annuityPhrase({ t, format }: Wording, { monthlyCents, years }: Annuity): string {
  return t('annual.annuity', { monthly: format.prize(monthlyCents), years });
}
