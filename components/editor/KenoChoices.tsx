// The type and the stake of the Keno panel in view.
import type { ReactElement } from 'react';

import { withPanel } from '../../domain/slips/draft';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { Note } from '../common/AppText';
import { ChoiceGrid } from './ChoiceGrid';
import { SheetButton } from './ToolButton';

interface PanelChoiceProps {
  field: 'kenoType' | 'stakeCents';
  values: readonly number[];
  columns: number;
  name: (value: number) => string;
}

function PanelChoice({ field, values, columns, name }: PanelChoiceProps): ReactElement {
  const { t } = useI18n();
  const edit = useDraftEdit();
  const chosen = useEditor(({ draft, active }) => draft.panels[active][field] ?? null);
  const title = t(`editor.${field}.title`);
  return (
    <SheetButton
      label={chosen === null ? title : t(`editor.${field}.chosen`, { value: name(chosen) })}
      title={title}
      testID={`choose-${field}`}
    >
      {(close) => (
        <>
          <Note>{t(`editor.${field}.text`)}</Note>
          <ChoiceGrid
            label={title}
            values={values}
            columns={columns}
            chosen={chosen}
            name={name}
            onChoose={(value) => {
              edit((draft, _, active) => withPanel(draft, active, { [field]: value }));
              close();
            }}
            testID={field}
          />
        </>
      )}
    </SheetButton>
  );
}

export interface KenoChoicesProps {
  types: readonly number[];
  stakes: readonly number[];
}

export function KenoChoices({ types, stakes }: KenoChoicesProps): ReactElement {
  const { format } = useI18n();
  return (
    <>
      <PanelChoice field="kenoType" values={types} columns={3} name={String} />
      <PanelChoice field="stakeCents" values={stakes} columns={2} name={format.prize} />
    </>
  );
}
