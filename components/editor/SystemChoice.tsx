// Normal or system play, with what each costs: from a list, or by two counts for a game of two grids.
import { Fragment, useState, type ReactElement } from 'react';

import type { Game } from '../../domain/games/game';
import { GRID_NAMES, rowCount } from '../../domain/games/grids';
import { KINDS } from '../../domain/games/tables';
import {
  countsOnOffer,
  waysOfPlaying,
  wayWithCount,
  type WayOfPlaying,
} from '../../domain/slips/systemChoice';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import type { I18n } from '../../i18n/i18n';
import { joinParts } from '../../i18n/phrases';
import { AppText, Note } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Chip } from '../common/Chip';
import { Column, Divider } from '../common/layout';
import { ChoiceGrid } from './ChoiceGrid';
import { SheetButton } from './ToolButton';

interface SystemsProps {
  game: Game;
  chosen: string | undefined;
  onChoose: (id: string | undefined) => void;
}

function nameOf({ t }: I18n, id: string | undefined): string {
  return id ? t('slip.system', { id }) : t('editor.normal');
}

function rowsAndPrice({ t, format }: I18n, game: Game, way: WayOfPlaying): [string, string] {
  const count = rowCount(game.kind, way);
  return [t('slip.rows', { count }), format.money(count * game.panelPrice)];
}

function testIdOf({ id }: WayOfPlaying): string {
  return id ? `system-${id}` : 'mode-normal';
}

function SystemList({ game, chosen, onChoose }: SystemsProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  return (
    <>
      <Note>{t('editor.pricesPerPanel')}</Note>
      <Column role="radiogroup" aria-label={t('editor.mode')}>
        {waysOfPlaying(game).map((way) => {
          const [rows, price] = rowsAndPrice(i18n, game, way);
          return (
            <Chip
              key={testIdOf(way)}
              label={joinParts([nameOf(i18n, way.id), price])}
              note={joinParts([t('editor.systemPicks', way), rows])}
              chosen={way.id === chosen}
              onPress={() => onChoose(way.id)}
              testID={testIdOf(way)}
            />
          );
        })}
      </Column>
    </>
  );
}

function SystemCounts({ game, chosen, onChoose }: SystemsProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const [way, setWay] = useState(() => {
    const ways = waysOfPlaying(game);
    return ways.find(({ id }) => id === chosen) ?? ways[0];
  });
  const [rows, price] = rowsAndPrice(i18n, game, way);
  const spoken = useAnnouncement(joinParts([rows, price]));
  return (
    <>
      {GRID_NAMES.map((grid) => (
        <Fragment key={grid}>
          <Note aria-hidden>{t(`editor.countOf.${grid}`)}</Note>
          <ChoiceGrid
            label={t(`editor.countOf.${grid}`)}
            values={countsOnOffer(game, grid)}
            chosen={way[grid]}
            onChoose={(count) => setWay(wayWithCount(game, way, grid, count))}
            testID={`count-${grid}`}
          />
        </Fragment>
      ))}
      <Divider />
      <Column gap="none" testID="system-price" {...spoken}>
        <AppText weight="bold">{joinParts([nameOf(i18n, way.id), rows])}</AppText>
        <AppText>{t('editor.perPanel', { price })}</AppText>
      </Column>
      <AppButton
        kind="main"
        label={t('editor.apply')}
        onPress={() => onChoose(way.id)}
        testID={testIdOf(way)}
      />
      {way.id && (
        <AppButton
          label={t('editor.withoutSystem')}
          onPress={() => onChoose(undefined)}
          testID="mode-normal"
        />
      )}
    </>
  );
}

export function SystemChoice(): ReactElement | null {
  const i18n = useI18n();
  const edit = useDraftEdit();
  const game = useEditor((state) => state.game);
  const chosen = useEditor(({ draft }) => draft.system ?? undefined);
  if (game.systems.length === 0 && !chosen) return null;
  const Systems = KINDS[game.kind].grids.extraNumbers.highest > 0 ? SystemCounts : SystemList;
  return (
    <SheetButton label={nameOf(i18n, chosen)} title={i18n.t('editor.mode')} testID="mode-system">
      {(close) => (
        <Systems
          game={game}
          chosen={chosen}
          onChoose={(system) => {
            edit((draft) => ({ ...draft, system }));
            close();
          }}
        />
      )}
    </SheetButton>
  );
}
