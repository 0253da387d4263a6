// A few short values to choose from, in even columns.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Chip } from '../common/Chip';

const MOST_COLUMNS = 6;

export interface ChoiceGridProps {
  label: string;
  values: readonly number[];
  /** Without it, the values are spread evenly over as few lines as they need. */
  columns?: number;
  /** Left out where the values are plain buttons. */
  chosen?: number | null;
  name?: (value: number) => string;
  spokenName?: (value: number) => string;
  onChoose: (value: number) => void;
  /** Each value's test id starts with it. */
  testID: string;
}

export function ChoiceGrid({
  label,
  values,
  columns = Math.ceil(values.length / Math.ceil(values.length / MOST_COLUMNS)),
  chosen,
  name = String,
  spokenName,
  onChoose,
  testID,
}: ChoiceGridProps): ReactElement {
  const isChoice = chosen !== undefined;
  const minWidth = `${Math.floor(1e4 / columns) / 100}%` as const;
  return (
    <View role={isChoice ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <View key={value} style={[styles.cell, { minWidth }]}>
          <Chip
            label={name(value)}
            aria-label={spokenName?.(value)}
            chosen={isChoice ? value === chosen : undefined}
            onPress={() => onChoose(value)}
            testID={`${testID}-${value}`}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs / 2 },
  cell: { padding: SPACING.xs / 2 },
});
