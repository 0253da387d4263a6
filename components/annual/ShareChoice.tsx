// The shares on offer, each with its price for the year.
import type { ReactElement } from 'react';

import { priceSlip } from '../../domain/slips/cost';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { shareName } from '../../i18n/phrases';
import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/layout';
import { ProblemLine } from '../editor/ProblemLine';

export function ShareChoice(): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const edit = useDraftEdit();
  const { game, draft } = useEditor((state) => state);
  return (
    <Column>
      <ChipGroup label={t('annual.share')}>
        {game.annual?.shares.map((share) => {
          const withShare = { ...draft, annual: { ...draft.annual, share } };
          const price = format.prize(priceSlip(withShare, game).totalCents);
          return (
            <Chip
              key={share}
              grow
              label={shareName(i18n, share)}
              note={t('annual.aYear', { price })}
              chosen={share === draft.annual?.share}
              onPress={() => edit(() => withShare)}
              testID={`share-${share}`}
            />
          );
        })}
      </ChipGroup>
      <ProblemLine problems={['share']} />
    </Column>
  );
}
