// What a game costs, and when it is drawn.
import type { ReactElement } from 'react';

import { WEEKDAYS } from '../../domain/common/dates';
import type { Game } from '../../domain/games/game';
import { hasGrid } from '../../domain/games/grids';
import { weeklySchedule } from '../../domain/games/schedule';
import { KINDS } from '../../domain/games/tables';
import { useI18n } from '../../hooks/useI18n';
import { shareName } from '../../i18n/phrases';
import { AppText, Heading, Note } from '../common/AppText';
import { AppCard, Column } from '../common/layout';
import { FactRow } from '../common/rows';

export function GameCosts({ game }: { game: Game }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { annual, panelPrice, feeCents, maxCostCents } = game;

  function stakes(): [label: string, value: string][] {
    if (annual) {
      const whole = panelPrice * annual.draws * game.drawDays.length;
      return annual.shares.map((share) => [shareName(i18n, share), format.money(whole / share)]);
    }
    if (KINDS[game.kind].offers.stakes)
      return [[t('howToPlay.stakes'), (game.stakes ?? []).map(format.prize).join(', ')]];
    return [
      [
        t(hasGrid(game.kind) ? 'howToPlay.perPanel' : 'howToPlay.perDraw'),
        format.money(panelPrice),
      ],
    ];
  }

  return (
    <AppCard testID="game-costs">
      <Heading>{t('howToPlay.costs')}</Heading>
      {stakes().map(([label, value]) => (
        <FactRow key={label} label={label} value={value} />
      ))}
      {feeCents > 0 && <FactRow label={t('howToPlay.fee')} value={format.money(feeCents)} />}
      {game.addOns.map((id) => {
        const { name, per, priceCents } = game.addOnTerms[id];
        const value = t(`howToPlay.addOnPer.${per}`, { price: format.money(priceCents) });
        return <FactRow key={id} label={name} value={value} />;
      })}
      {maxCostCents && <FactRow label={t('howToPlay.limit')} value={format.money(maxCostCents)} />}
      {game.addOns.length > 0 && <Note>{t('howToPlay.addOnsText')}</Note>}
    </AppCard>
  );
}

export function GameSchedule({ game }: { game: Game }): ReactElement {
  const { t } = useI18n();
  return (
    <AppCard testID="game-schedule">
      <Heading>{t('howToPlay.schedule')}</Heading>
      {weeklySchedule(game).map(({ days, drawTime: draw, closingTime: closing, closingDay }) => (
        <Column key={days[0]} gap="none" accessible>
          <AppText weight="medium">
            {days.length === WEEKDAYS.length
              ? t('howToPlay.daily')
              : days.map((day) => t(`weekday.${day}`)).join(', ')}
          </AppText>
          <AppText size="note">
            {closingDay
              ? t('howToPlay.slotEarlier', { draw, closing, day: t(`weekday.${closingDay}`) })
              : t('howToPlay.slot', { draw, closing })}
          </AppText>
        </Column>
      ))}
      <Note>{t('howToPlay.scheduleNote')}</Note>
    </AppCard>
  );
}
