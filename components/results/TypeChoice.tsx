// Chooses the panel type whose classes are listed.
import type { ReactElement } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import { Note } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';

export interface TypeChoiceProps {
  types: readonly number[];
  chosen: number;
  onChoose: (type: number) => void;
  /** The classes show amounts, which are those for a stake of one euro. */
  hasAmounts: boolean;
  testID: string;
}

export function TypeChoice({
  types,
  chosen,
  onChoose,
  hasAmounts,
  testID,
}: TypeChoiceProps): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <Note>{joinParts([t('results.kenoType'), hasAmounts && t('results.perEuro')])}</Note>
      <ChipGroup label={t('results.kenoType')}>
        {types.map((type) => (
          <Chip
            key={type}
            label={String(type)}
            chosen={type === chosen}
            onPress={() => onChoose(type)}
            testID={`${testID}-${type}`}
          />
        ))}
      </ChipGroup>
    </>
  );
}
