// The grid of the panel in view. A cell is one text, and renders only when its own state changes.
import { selectionAsync } from 'expo-haptics';
import { memo, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import { range } from '../../domain/common/counting';
import type { GridName } from '../../domain/games/grids';
import { KINDS } from '../../domain/games/tables';
import { useEditor, useEditorActions } from '../../hooks/editorContext';
import { textScale } from '../../theme/textSize';
import { RADIUS, GAME_LOOK, MAX_PAGE_WIDTH, PALETTE, SPACING } from '../../theme/tokens';
import { memoize } from '../../utils/memoize';
import { AppText } from '../common/AppText';

const TEST_IDS: Record<GridName, string> = { numbers: 'number', extraNumbers: 'extra' };
const MOST_COLUMNS = 10;
const MAX_FONT_SCALE = 1.6;
/** A cell may be narrower where that keeps the columns of the paper slip. */
const LEAST_WIDTH = { asOnPaper: 32, otherwise: 36 };

function columnsFor(highest: number, width: number): number {
  const room = width / Math.min(textScale(), MAX_FONT_SCALE);
  const fitting = range(1, MOST_COLUMNS).filter((count) => highest % count === 0);
  const asOnPaper = Math.max(...fitting);
  if (room >= asOnPaper * LEAST_WIDTH.asOnPaper) return asOnPaper;
  return Math.floor(room / LEAST_WIDTH.otherwise);
}

/** A border in the page's colour is the gap, so that the whole cell takes the tap. */
const cellLooks = memoize((columns: number, color: string) => {
  const free = {
    // Rounded down: exact shares can overflow the row by a fraction of a pixel.
    width: `${Math.floor(1e6 / columns) / 1e4}%`,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: PALETTE.page,
    borderRadius: RADIUS.control,
    backgroundColor: PALETTE.card,
    overflow: 'hidden',
  } as const;
  return StyleSheet.create({
    free,
    picked: { ...free, borderRadius: RADIUS.sheet, backgroundColor: color },
  });
});

interface NumberCellProps {
  grid: GridName;
  number: number;
  picked: boolean;
  look: TextStyle;
  toggle: (grid: GridName, number: number) => void;
}

const NumberCell = memo(function NumberCell({
  grid,
  number,
  picked,
  look,
  toggle,
}: NumberCellProps): ReactElement {
  function press(): void {
    if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
    toggle(grid, number);
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    press();
  }

  return (
    <AppText
      role="checkbox"
      aria-checked={picked}
      weight="medium"
      align="center"
      tone={picked ? 'page' : 'text'}
      maxFontScale={MAX_FONT_SCALE}
      selectable={false}
      onPress={press}
      style={look}
      testID={`${TEST_IDS[grid]}-${number}`}
      {...(Platform.OS === 'web' && { onKeyDown })}
    >
      {number}
    </AppText>
  );
});

interface CellsProps {
  grid: GridName;
  highest: number;
  looks: ReturnType<typeof cellLooks>;
}

function Cells({ grid, highest, looks }: CellsProps): ReactElement[] {
  const { toggleNumber } = useEditorActions();
  const picks = useEditor(({ draft, active }) => draft.panels[active][grid]);
  return range(1, highest).map((number) => {
    const picked = picks.includes(number);
    return (
      <NumberCell
        key={number}
        grid={grid}
        number={number}
        picked={picked}
        look={picked ? looks.picked : looks.free}
        toggle={toggleNumber}
      />
    );
  });
}

export function NumberGrid({ grid, label }: { grid: GridName; label: string }): ReactElement {
  const kind = useEditor(({ game }) => game.kind);
  const { highest } = KINDS[kind].grids[grid];
  const width = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * SPACING.m;
  const looks = cellLooks(columnsFor(highest, width), GAME_LOOK[kind].color);
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      <Cells grid={grid} highest={highest} looks={looks} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -1 },
});
