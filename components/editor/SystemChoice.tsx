// Normal or system play, and the sheet of systems with what each costs.
import { useState, type ReactElement } from 'react';

import { rowCount } from '../../domain/games/grids';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/layout';
import { Sheet } from '../common/Sheet';

export function SystemChoice(): ReactElement | null {
  const { t, format } = useI18n();
  const edit = useDraftEdit();
  const game = useEditor((state) => state.game);
  const chosen = useEditor(({ draft }) => draft.system);
  const [choosing, setChoosing] = useState(false);
  if (game.systems.length === 0 && !chosen) return null;

  function choose(system: string | undefined): void {
    edit((draft) => ({ ...draft, system }));
    setChoosing(false);
  }

  return (
    <>
      <ChipGroup label={t('editor.mode')}>
        <Chip
          grow
          label={t('editor.normal')}
          chosen={!chosen}
          onPress={() => choose(undefined)}
          testID="mode-normal"
        />
        <Chip
          grow
          label={chosen ? t('slip.system', { id: chosen }) : t('editor.system')}
          chosen={Boolean(chosen)}
          onPress={() => setChoosing(true)}
          testID="mode-system"
        />
      </ChipGroup>
      {choosing && (
        <Sheet title={t('editor.chooseSystem')} onClose={() => setChoosing(false)}>
          <Column role="radiogroup" aria-label={t('editor.chooseSystem')}>
            {game.systems.map((system) => {
              const { id, numbers, extraNumbers: extra } = system;
              const rows = rowCount(game.kind, system);
              const note = joinParts([
                t(extra > 0 ? 'editor.systemPicksExtra' : 'editor.systemPicks', { numbers, extra }),
                t('slip.rows', { count: rows }),
                t('games.price.lotto', { price: format.money(rows * game.panelPrice) }),
              ]);
              return (
                <Chip
                  key={id}
                  label={t('slip.system', { id })}
                  note={note}
                  chosen={id === chosen}
                  onPress={() => choose(id)}
                  testID={`system-${id}`}
                />
              );
            })}
          </Column>
        </Sheet>
      )}
    </>
  );
}
