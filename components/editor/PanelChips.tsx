// The slip's panels as chips, each showing whether it is complete.
import { memo, type ReactElement } from 'react';

import { range } from '../../domain/common/counting';
import { isFilled, picksNeeded } from '../../domain/games/grids';
import { useEditor, useEditorStore } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { draftFaults } from '../../stores/editorStore';
import { Note } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';

const LOOKS = {
  done: { icon: 'checkmark', tone: 'good' },
  error: { icon: 'alert', tone: 'error' },
  open: {},
} as const;

const PanelChip = memo(function PanelChip({ position }: { position: number }): ReactElement {
  const { t } = useI18n();
  const { selectPanel } = useEditorStore().getState();
  const chosen = useEditor(({ active }) => active === position);
  const standing = useEditor((state): keyof typeof LOOKS => {
    const { draft, game, tried } = state;
    const panel = draft.panels[position];
    if (tried && draftFaults(state).some((fault) => fault.panel === position)) return 'error';
    return isFilled(panel, picksNeeded(game, draft.system, panel)) ? 'done' : 'open';
  });
  const number = position + 1;
  return (
    <Chip
      label={String(number)}
      aria-label={`${t('slip.panel', { number })}, ${t(`editor.panelState.${standing}`)}`}
      chosen={chosen}
      onPress={() => selectPanel(position)}
      testID={`panel-${number}`}
      {...LOOKS[standing]}
    />
  );
});

export function PanelChips(): ReactElement {
  const { t } = useI18n();
  const { addPanel } = useEditorStore().getState();
  const count = useEditor(({ draft }) => draft.panels.length);
  const most = useEditor(({ game }) => game.maxPanels);
  return (
    <ChipGroup label={t('editor.panels')}>
      <Note aria-hidden style={{ alignSelf: 'center' }}>
        {t('editor.panels')}
      </Note>
      {range(0, count - 1).map((position) => (
        <PanelChip key={position} position={position} />
      ))}
      {count < most && (
        <Chip label="+" aria-label={t('editor.addPanel')} onPress={addPanel} testID="add-panel" />
      )}
    </ChipGroup>
  );
}
