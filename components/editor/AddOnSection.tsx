// The add-ons with their prices.
import type { ReactElement } from 'react';

import { withAddOnToggled } from '../../domain/slips/draft';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import { Heading } from '../common/AppText';
import { AppCard } from '../common/layout';
import { SwitchRow } from '../common/rows';
import { ProblemLine } from './ProblemLine';

export function AddOnSection(): ReactElement | null {
  const { t, format } = useI18n();
  const edit = useDraftEdit();
  const game = useEditor((state) => state.game);
  const chosen = useEditor(({ draft }) => draft.addOns);
  const ids = [...new Set([...game.addOns, ...chosen])];
  if (ids.length === 0) return null;

  function noteOn(id: string): string {
    if (!game.addOns.includes(id)) return t('editor.withdrawn');
    const { per, priceCents, requires } = game.addOnTerms[id];
    return joinParts([
      t(per === 'week' ? 'editor.perWeek' : 'editor.perDraw', { price: format.money(priceCents) }),
      requires && t('editor.requires', { name: game.addOnTerms[requires]?.name ?? requires }),
    ]);
  }

  return (
    <AppCard>
      <Heading>{t('editor.addOns')}</Heading>
      {ids.map((id) => {
        const { name = id, requires } = game.addOnTerms[id] ?? {};
        const on = chosen.includes(id);
        return (
          <SwitchRow
            key={id}
            label={name}
            note={noteOn(id)}
            on={on}
            disabled={!on && requires != null && !chosen.includes(requires)}
            onPress={() => edit((draft) => withAddOnToggled(draft, game, id))}
            testID={`add-on-${id}`}
          />
        );
      })}
      <ProblemLine problems={['addOn']} />
    </AppCard>
  );
}
