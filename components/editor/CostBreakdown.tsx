// How the draft's cost adds up, line by line.
import type { ReactElement } from 'react';

import { KINDS } from '../../domain/games/tables';
import { draftCost } from '../../domain/slips/draft';
import { useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { Column, Divider } from '../common/layout';
import { FactRow } from '../common/rows';

export function CostBreakdown(): ReactElement {
  const { t, format } = useI18n();
  const game = useEditor((state) => state.game);
  const { panels, rowsPerPanel, draws, perDrawCents, stakeCents, addOns, feeCents, totalCents } =
    draftCost(
      useEditor((state) => state.draft),
      game
    );
  const times = (what: string, cents: number): string =>
    t('cost.times', { what, price: format.money(cents) });
  const rows = [
    t('slip.panels', { count: panels }),
    ...(rowsPerPanel > 1 ? [t('slip.rows', { count: rowsPerPanel })] : []),
  ];
  const byRows = KINDS[game.kind].grids.numbers.row > 0;
  return (
    <Column testID="cost-breakdown">
      <FactRow
        label={byRows ? times(rows.join(' × '), game.panelPrice) : t('cost.perDraw')}
        value={format.money(perDrawCents)}
      />
      <Divider />
      <FactRow
        label={times(t('slip.draws', { count: draws }), perDrawCents)}
        value={format.money(stakeCents)}
      />
      {addOns.map((addOn) => (
        <FactRow
          key={addOn.id}
          label={`${addOn.name}: ${times(t(addOn.per === 'week' ? 'slip.weeks' : 'slip.draws', { count: addOn.times }), addOn.priceCents)}`}
          value={format.money(addOn.totalCents)}
        />
      ))}
      {feeCents > 0 && <FactRow label={t('cost.fee')} value={format.money(feeCents)} />}
      <Divider />
      <FactRow strong label={t('cost.total')} value={format.money(totalCents)} />
    </Column>
  );
}
