// The slip's panels as chips, each showing whether it is complete.
import { memo, type ReactElement } from 'react';

import { range } from '../../domain/counting';
import { withNewPanel } from '../../domain/draft';
import { isFilled, picksNeeded } from '../../domain/grids';
import { useEditor, useEditorStore } from '../../hooks/editorContext';
import { useWording } from '../../hooks/useWording';
import { draftFaults } from '../../stores/editorStore';
import { Chip, ChipGroup } from '../common/Chip';
import { Note } from '../common/Txt';

const LOOKS = {
  done: { icon: 'checkmark', tone: 'good' },
  wrong: { icon: 'alert', tone: 'wrong' },
  open: {},
} as const;

const PanelChip = memo(function PanelChip({ position }: { position: number }): ReactElement {
  const { t } = useWording();
  const store = useEditorStore();
  const chosen = useEditor(({ active }) => active === position);
  const standing = useEditor((state): keyof typeof LOOKS => {
    const { draft, game, tried } = state;
    const panel = draft.panels[position];
    if (tried && draftFaults(state).some((fault) => fault.panel === position)) return 'wrong';
    return isFilled(panel, picksNeeded(game, draft.system, panel)) ? 'done' : 'open';
  });
  const number = position + 1;
  return (
    <Chip
      label={String(number)}
      aria-label={`${t('slip.panel', { number })}, ${t(`editor.panelState.${standing}`)}`}
      chosen={chosen}
      onPress={() => store.setState({ active: position, refusedGrid: undefined })}
      testID={`panel-${number}`}
      {...LOOKS[standing]}
    />
  );
});

export function PanelChips(): ReactElement {
  const { t } = useWording();
  const store = useEditorStore();
  const count = useEditor(({ draft }) => draft.panels.length);
  const most = useEditor(({ game }) => game.maxPanels);
  const addPanel = (): void =>
    store.setState(({ draft, game }) => {
      const next = withNewPanel(draft, game);
      return { draft: next, active: next.panels.length - 1, refusedGrid: undefined };
    });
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
