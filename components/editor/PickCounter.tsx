// The line above a grid: how many numbers are picked, and what is wrong with them.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { picksNeeded, type GridName } from '../../domain/games/grids';
import { useEditor } from '../../hooks/editorContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { shownFaults } from '../../stores/editorStore';
import { Heading, Note } from '../common/AppText';
import { Row } from '../common/layout';
import { ErrorLine } from '../common/messages';

const TEXTS = {
  numbers: { problem: 'numberCount', few: 'problem.pick', many: 'problem.tooMany' },
  extraNumbers: { problem: 'extraCount', few: 'problem.pickExtra', many: 'problem.tooManyExtra' },
} as const;

export interface PickCounterProps {
  grid: GridName;
  /** Stands above the count, and beside it while an error needs the second line. */
  title?: string;
}

export function PickCounter({ grid, title }: PickCounterProps): ReactElement {
  const { t } = useI18n();
  const { picked, needed, isWrong, isRefused } = useEditor(
    useShallow((state) => {
      const { draft, game, active, refusedGrid } = state;
      const panel = draft.panels[active];
      return {
        picked: panel[grid].length,
        needed: picksNeeded(game, draft.system, panel)[grid],
        isWrong: shownFaults(state).some(
          (f) => f.panel === active && f.problem === TEXTS[grid].problem
        ),
        isRefused: refusedGrid === grid,
      };
    })
  );
  const counted = t(`editor.picked.${grid}`, { picked, needed });
  const spoken = useAnnouncement(counted);

  function errorText(): string | undefined {
    // A smaller system or Keno type keeps every pick, and the player chooses which to drop.
    if (picked > needed) return t(TEXTS[grid].many, { count: needed, surplus: picked - needed });
    if (isWrong) return t(TEXTS[grid].few, { count: needed });
    return isRefused ? t('editor.full') : undefined;
  }

  const error = errorText();
  return (
    <Row spread style={title ? styles.centred : undefined} testID={`counter-${grid}`}>
      {title && (
        <Heading
          size={error ? 'note' : 'body'}
          align="center"
          maxFontScale={1.4}
          style={!error && styles.ownLine}
        >
          {title}
        </Heading>
      )}
      <Note tone={picked === needed ? 'good' : 'quiet'} {...spoken}>
        {counted}
      </Note>
      <ErrorLine text={error} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, justifyContent: 'center' },
  ownLine: { width: '100%' },
});
