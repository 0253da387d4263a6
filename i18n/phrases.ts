// Phrases about slips and prizes that several screens put together from the texts.
import { todayInZoneOf, type Weekday } from '../domain/common/dates';
import type { Draw } from '../domain/content/draw';
import type { Annuity, Game } from '../domain/games/game';
import { hasGrid } from '../domain/games/grids';
import type { ClassCondition } from '../domain/games/specs';
import { RULES, type WinRule } from '../domain/games/tables';
import { isDaily } from '../domain/slips/draft';
import { shareOf, type Play } from '../domain/slips/slip';
import { playedDates } from '../domain/slips/term';
import type { I18n } from './i18n';

export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function shareName({ t }: I18n, share: number): string {
  const named = ({ 1: 'whole', 2: 'half', 4: 'quarter', 5: 'fifth' } as const)[share];
  return named ? t(`slip.share.${named}`) : t('slip.share.other', { share });
}

function moment({ t, format }: I18n, instant: string, now: number): string {
  const isToday = instant.startsWith(todayInZoneOf(instant, now));
  return `${isToday ? t('common.today') : format.day(instant)} ${format.clock(instant)}`;
}

export function drawMoment(i18n: I18n, { drawAt }: Draw, now: number): string {
  return moment(i18n, drawAt, now);
}

/** Names the day only where it is not the draw's. */
export function closingMoment(i18n: I18n, { drawAt, deadlineAt }: Draw, now: number): string {
  const onDrawDay = deadlineAt.slice(0, 10) === drawAt.slice(0, 10);
  return onDrawDay ? i18n.format.clock(deadlineAt) : moment(i18n, deadlineAt, now);
}

export function firstDrawPhrase({ t, format }: I18n, date: string | undefined): string {
  return date ? t('slip.from', { date: format.day(date) }) : t('slip.fromNext');
}

export function daysPhrase({ t }: I18n, days: readonly Weekday[]): string {
  if (isDaily(days)) return t('editor.daily');
  return days.map((day) => t(`weekday.${day}`)).join(days.length > 2 ? ', ' : ' + ');
}

/** What a slip plays, without its numbers. */
export function slipOutline(i18n: I18n, play: Play, game: Game | undefined): string {
  const { t } = i18n;
  const addOns = play.addOns.map((id) => game?.addOnTerms[id]?.name ?? id);
  if (play.annual) return joinParts([shareName(i18n, shareOf(play)), ...addOns]);
  return joinParts([
    play.system && t('slip.system', { id: play.system }),
    (!game || hasGrid(game.kind)) && t('slip.panels', { count: play.panels.length }),
    daysPhrase(i18n, play.drawDays),
    play.weeks > 1 && t('slip.weeks', { count: play.weeks }),
    ...addOns,
  ]);
}

export function termPhrase(
  i18n: I18n,
  play: Play,
  game: Game | undefined,
  first: string | undefined
): string {
  if (!game?.annual || !first) return firstDrawPhrase(i18n, first);
  const last = playedDates(play, game, first).at(-1) ?? first;
  return i18n.t('slip.term', {
    first: i18n.format.date(first),
    last: i18n.format.date(last),
  });
}

export function conditionPhrase({ t }: I18n, condition: ClassCondition): string {
  switch (condition.by) {
    case 'hits':
    case 'hitsSuper':
    case 'hitsExtra':
      return t(`results.${condition.by}`, condition);
    case 'type':
      return t('check.kenoClass', condition);
    case 'digits':
      return t('annual.digits', { count: condition.digits });
  }
}

/** A class of a panel type has no number that players know, so its condition names it. */
export function className(i18n: I18n, rule: WinRule, winClass: number, count: number = 1): string {
  const { t } = i18n;
  const condition = RULES[rule].condition(winClass, []);
  const name =
    condition.by === 'type'
      ? conditionPhrase(i18n, condition)
      : t('check.class', { class: winClass });
  return count > 1 ? t('check.classTimes', { count, class: name }) : name;
}

export function annuityPhrase({ t, format }: I18n, { monthlyCents, years }: Annuity): string {
  return t('annual.annuity', { monthly: format.prize(monthlyCents), years });
}
