// The grid of the panel in view. Each cell watches only its own number.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '../../domain/common/counting';
import type { GridName } from '../../domain/games/grids';
import { KINDS } from '../../domain/games/tables';
import { useEditor, useEditorStore } from '../../hooks/editorContext';
import { RADIUS, GAME_LOOK, PALETTE } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

const TEST_IDS: Record<GridName, string> = { numbers: 'number', extraNumbers: 'extra' };

interface NumberCellProps {
  grid: GridName;
  number: number;
  color: string;
}

const NumberCell = memo(function NumberCell({
  grid,
  number,
  color,
}: NumberCellProps): ReactElement {
  const { toggleNumber } = useEditorStore().getState();
  const picked = useEditor(({ draft, active }) => draft.panels[active][grid].includes(number));
  return (
    <AppPressable
      role="checkbox"
      aria-checked={picked}
      onPress={() => toggleNumber(grid, number)}
      style={styles.cell}
      testID={`${TEST_IDS[grid]}-${number}`}
    >
      <AppText
        weight="medium"
        align="center"
        tone={picked ? 'page' : 'text'}
        maxFontScale={1.6}
        style={[styles.face, picked && [styles.picked, { backgroundColor: color }]]}
      >
        {number}
      </AppText>
    </AppPressable>
  );
});

export function NumberGrid({ grid, label }: { grid: GridName; label: string }): ReactElement {
  const kind = useEditor(({ game }) => game.kind);
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {range(1, KINDS[kind].grids[grid].highest).map((number) => (
        <NumberCell key={number} grid={grid} number={number} color={GAME_LOOK[kind].color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  // A seventh, rounded down: seven exact ones can overflow the row by a fraction of a pixel.
  cell: { width: '14.28%', padding: 2 },
  face: {
    paddingVertical: 10.5,
    borderRadius: RADIUS.control,
    backgroundColor: PALETTE.card,
    overflow: 'hidden',
  },
  picked: { borderRadius: RADIUS.round },
});
