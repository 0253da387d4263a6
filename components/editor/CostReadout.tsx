// The live cost. A tap shows how it adds up.
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasGrid } from '../../domain/grids';
import { firstDrawDateOf } from '../../domain/term';
import { useDraftCost, useEditor } from '../../hooks/editorContext';
import { useNow } from '../../hooks/useNow';
import { useDraws } from '../../hooks/useOffer';
import { useSpoken } from '../../hooks/useSpoken';
import { useWording } from '../../hooks/useWording';
import { firstDrawPhrase, joined } from '../../i18n/phrases';
import { GAP, TARGET } from '../../theme/tokens';
import { ErrorLine } from '../common/messages';
import { Sheet } from '../common/Sheet';
import { Tappable } from '../common/Tappable';
import { Txt } from '../common/Txt';
import { CostBreakdown } from './CostBreakdown';

export function CostReadout(): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const game = useEditor((state) => state.game);
  const drawDays = useEditor(({ draft }) => draft.drawDays);
  const annual = useEditor(({ draft }) => draft.annual);
  const cost = useDraftCost();
  const first = firstDrawDateOf({ drawDays, annual }, useDraws(game), useNow());
  const [explaining, setExplaining] = useState(false);
  const price = format.money(cost.totalCents);
  const draws = t('slip.draws', { count: cost.draws });
  const summary = joined([
    hasGrid(game.kind)
      ? `${t('slip.panels', { count: cost.panels })} × ${draws}`
      : t('cost.times', { what: draws, price: format.money(cost.perDrawCents) }),
    drawDays.length > 0 && firstDrawPhrase(wording, first),
  ]);
  const spoken = useSpoken(price);
  const limit = game.maxCostCents;
  return (
    <>
      <ErrorLine
        text={
          limit && cost.totalCents > limit
            ? t('problem.costLimitOf', { price: format.money(limit) })
            : undefined
        }
      />
      <Tappable
        accessibilityHint={t('cost.title')}
        onPress={() => setExplaining(true)}
        style={styles.readout}
        testID="cost-details"
      >
        <Txt size="small" tone="quiet" mostScale={1.3} style={styles.summary}>
          {summary}
        </Txt>
        <Txt size="title" weight="bold" testID="slip-cost" {...spoken}>
          {price}
        </Txt>
      </Tappable>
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
    columnGap: GAP.s,
    minHeight: TARGET.least,
  },
  summary: { flexGrow: 1, flexBasis: 120 },
});
