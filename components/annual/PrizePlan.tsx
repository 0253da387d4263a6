// The prizes of the chosen share, with their odds and the average return.
import type { ReactElement } from 'react';

import { drawGameId } from '../../domain/games/game';
import { averageReturn, chanceWithin, classChance } from '../../domain/games/odds';
import { shareOfPrize } from '../../domain/games/prizes';
import { shareOf } from '../../domain/slips/slip';
import { spanOf } from '../../domain/slips/term';
import { useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { joinParts, shareName } from '../../i18n/phrases';
import { Heading, AppText } from '../common/AppText';
import { AppCard } from '../common/layout';
import { PrizeLine } from '../results/PrizeLine';

/** Above this, "1 in 1" or "1 in 2" would say less than a percentage. */
const LIKELY = 0.2;

export function PrizePlan(): ReactElement | null {
  const i18n = useI18n();
  const { t, format } = i18n;
  const game = useEditor((state) => state.game);
  const share = useEditor(({ draft }) => shareOf(draft));
  const count = useEditor(({ draft }) => spanOf(draft, game).draws);
  const plan = useGame(drawGameId(game))?.prizePlan;
  if (!plan) return null;

  function oddsInTerm(chance: number): string {
    const within = chanceWithin(count, chance);
    if (within < LIKELY) return t('annual.oddsInTerm', { odds: format.odds(within), count });
    // Never 100, since no win is certain.
    return t('annual.percentInTerm', { percent: Math.min(99, Math.round(within * 100)), count });
  }

  return (
    <AppCard testID="prize-plan">
      <Heading>{t('annual.prizes', { share: shareName(i18n, share) })}</Heading>
      {[...plan]
        .sort((a, b) => b.class - a.class)
        .map((prize) => {
          const chance = classChance('annuity', prize.class);
          return (
            <PrizeLine
              key={prize.class}
              whole
              label={t('annual.digits', { count: prize.class })}
              prize={shareOfPrize(prize, share)}
              note={joinParts([
                t('annual.oddsPerDraw', { odds: format.odds(chance) }),
                count > 1 && oddsInTerm(chance),
              ])}
            />
          );
        })}
      <AppText size="note">
        {t('annual.averageReturn', {
          percent: Math.round(averageReturn(plan, game.panelPrice) * 100),
        })}
      </AppText>
    </AppCard>
  );
}
