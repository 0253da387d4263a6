// The card that leads an order's screen: what it has won, or else where it stands.
import type { ReactElement } from 'react';

import { standingOf, type OrderSummary } from '../../domain/orders/orderSummary';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import type { I18n } from '../../i18n/i18n';
import {
  datesPhrase,
  nonCashLines,
  stakePhrase,
  standingParts,
  unpaidPhrase,
} from '../../i18n/orderPhrases';
import { joinParts } from '../../i18n/phrases';
import { Note, AppText } from '../common/AppText';
import { AppCard } from '../common/layout';

/** The longest amount that the largest size fits on a 320 px screen. */
const LARGE_CHARACTERS = 9;

function winHeadline({ t, format }: I18n, { won, term }: OrderSummary): string | undefined {
  if (won.amountCents > 0) return format.money(won.amountCents);
  if (won.count > 0) return t('check.status.win');
  return term?.unpaidWins ? t('order.wins', { count: term.unpaidWins }) : undefined;
}

/** What the amount is, or else the dates where the standing does not give them. */
function labelOf(i18n: I18n, order: OrderSummary, now: number): string {
  const { won, status, term } = order;
  if (won.count > 0 && status === 'pending') return i18n.t('annual.wonSoFar');
  const isSeveral = (term?.dateCount ?? 0) > 1;
  if (won.count > 0 && isSeveral) return i18n.t('annual.wonInAll');
  const isDated = ['notStarted', 'settled'].includes(standingOf(order, now).stage);
  return term && (isSeveral || !isDated) ? datesPhrase(i18n, order) : '';
}

export function OrderVerdict({ order, now }: { order: OrderSummary; now: number }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { won, share, slipNumber, term } = order;
  const parts = standingParts(i18n, order, now);
  const headline = winHeadline(i18n, order) ?? parts[0];
  const standing = joinParts(parts.filter((part) => part !== headline));
  const label = labelOf(i18n, order, now);
  const spoken = useAnnouncement(joinParts([label, headline, standing]), 'alert');
  const stake = stakePhrase(i18n, order);
  return (
    <AppCard gap="xs" testID="order-verdict">
      {label ? <Note align="center">{label}</Note> : null}
      <AppText
        size={won.amountCents > 0 && headline.length <= LARGE_CHARACTERS ? 'amount' : 'title'}
        weight="bold"
        align="center"
        maxFontScale={1.1}
        testID="verdict"
        {...spoken}
      >
        {headline}
      </AppText>
      {nonCashLines(i18n, won).map((line, position) => (
        <AppText key={position} weight="medium" tone="good" align="center">
          {line}
        </AppText>
      ))}
      {won.count > 0 && Boolean(term?.unpaidWins) && (
        <AppText weight="medium" tone="waiting" align="center">
          {`+ ${unpaidPhrase(i18n, order)}`}
        </AppText>
      )}
      {standing ? (
        <AppText weight="medium" align="center">
          {standing}
        </AppText>
      ) : null}
      {stake ? <Note align="center">{stake}</Note> : null}
      {share !== undefined && <Note align="center">{`${t('slip.number')} ${slipNumber}`}</Note>}
    </AppCard>
  );
}
