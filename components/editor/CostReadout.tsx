// The live cost. A tap shows how it adds up.
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { hasGrid } from '../../domain/games/grids';
import { draftCost } from '../../domain/slips/draft';
import { firstDrawDateOf } from '../../domain/slips/term';
import { exceedsLimit } from '../../domain/slips/validation';
import { useEditor } from '../../hooks/editorContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useDraws } from '../../hooks/useOffer';
import { firstDrawPhrase, joinParts } from '../../i18n/phrases';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ErrorLine } from '../common/messages';
import { Sheet } from '../common/Sheet';
import { CostBreakdown } from './CostBreakdown';

export function CostReadout(): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const game = useEditor((state) => state.game);
  const drawDays = useEditor(({ draft }) => draft.drawDays);
  const annual = useEditor(({ draft }) => draft.annual);
  const cost = useEditor(
    useShallow((state) => {
      const { totalCents, perDrawCents, panels, draws } = draftCost(state.draft, state.game);
      return { totalCents, perDrawCents, panels, draws };
    })
  );
  const first = firstDrawDateOf({ drawDays, annual }, useDraws(game), useNow());
  const [explaining, setExplaining] = useState(false);
  const price = format.money(cost.totalCents);
  const draws = t('slip.draws', { count: cost.draws });
  const summary = joinParts([
    hasGrid(game.kind)
      ? `${t('slip.panels', { count: cost.panels })} × ${draws}`
      : t('cost.times', { what: draws, price: format.money(cost.perDrawCents) }),
    drawDays.length > 0 && firstDrawPhrase(i18n, first),
  ]);
  const spoken = useAnnouncement(price);
  return (
    <>
      <ErrorLine
        text={
          exceedsLimit(cost.totalCents, game)
            ? t('problem.costLimitOf', { price: format.money(game.maxCostCents ?? 0) })
            : undefined
        }
      />
      <AppPressable
        accessibilityHint={t('cost.title')}
        onPress={() => setExplaining(true)}
        style={styles.readout}
        testID="cost-details"
      >
        <AppText size="small" tone="quiet" maxFontScale={1.3} style={styles.summary}>
          {summary}
        </AppText>
        <AppText size="title" weight="bold" testID="slip-cost" {...spoken}>
          {price}
        </AppText>
      </AppPressable>
      {explaining && (
        <Sheet title={t('cost.title')} onClose={() => setExplaining(false)}>
          <CostBreakdown />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.s,
    minHeight: TOUCH_TARGET.least,
  },
  summary: { flexGrow: 1, flexBasis: 120 },
});
