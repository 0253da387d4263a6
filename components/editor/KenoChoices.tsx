// The type and the stake of the Keno panel in view.
import type { ReactElement } from 'react';

import { withPanel } from '../../domain/slips/draft';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { Note } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/layout';

interface PanelChoiceProps {
  field: 'kenoType' | 'stakeCents';
  label: string;
  values: readonly number[];
  name: (value: number) => string;
}

function PanelChoice({ field, label, values, name }: PanelChoiceProps): ReactElement {
  const edit = useDraftEdit();
  const chosen = useEditor(({ draft, active }) => draft.panels[active][field]);
  return (
    <Column gap="xs">
      <Note aria-hidden>{label}</Note>
      <ChipGroup label={label}>
        {values.map((value) => (
          <Chip
            key={value}
            label={name(value)}
            chosen={value === chosen}
            onPress={() => edit((draft, _, active) => withPanel(draft, active, { [field]: value }))}
            testID={`${field}-${value}`}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

export interface KenoChoicesProps {
  types: readonly number[];
  stakes: readonly number[];
}

export function KenoChoices({ types, stakes }: KenoChoicesProps): ReactElement {
  const { t, format } = useI18n();
  return (
    <>
      <PanelChoice field="kenoType" label={t('editor.kenoType')} values={types} name={String} />
      <PanelChoice
        field="stakeCents"
        label={t('editor.stake')}
        values={stakes}
        name={format.prize}
      />
    </>
  );
}
