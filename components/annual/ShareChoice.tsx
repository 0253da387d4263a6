// The shares on offer, each with its price for the year.
import type { ReactElement } from 'react';

import { priceSlip } from '../../domain/cost';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useWording } from '../../hooks/useWording';
import { shareName } from '../../i18n/phrases';
import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/layout';
import { ProblemLine } from '../editor/ProblemLine';

export function ShareChoice(): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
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
              label={shareName(wording, share)}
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
