// Everything about a slip's panels: system, chips, quick tips and the grids.
import type { ReactElement } from 'react';

import { range } from '../../domain/common/counting';
import type { GridName } from '../../domain/games/grids';
import { KINDS } from '../../domain/games/tables';
import { withPanel, withQuickTip, withQuickTips } from '../../domain/slips/draft';
import { useDraftEdit, useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { secureBytes } from '../../services/randomness';
import { Heading } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Chip, ChipGroup } from '../common/Chip';
import { Column, Row, AppCard } from '../common/layout';
import { KenoChoices } from './KenoChoices';
import { NumberGrid } from './NumberGrid';
import { PanelChips } from './PanelChips';
import { PickCounter } from './PickCounter';
import { ProblemLine } from './ProblemLine';
import { SystemChoice } from './SystemChoice';

const CLEARED = { numbers: [], extraNumbers: [], quickTip: false };
const OTHER_PROBLEMS = [
  'system',
  'panelCount',
  'kenoType',
  'stake',
  'numberRange',
  'duplicateNumber',
] as const;

function QuickTipCounts({ most }: { most: number }): ReactElement {
  const { t } = useI18n();
  const edit = useDraftEdit();
  return (
    <AppCard>
      <Heading>{t('editor.quickTips')}</Heading>
      <ChipGroup role="group" label={t('editor.quickTips')}>
        {range(2, most).map((count) => (
          <Chip
            key={count}
            label={String(count)}
            aria-label={t('editor.quickTipsFor', { count })}
            onPress={() => edit((draft, game) => withQuickTips(draft, game, count, secureBytes))}
            testID={`quick-tips-${count}`}
          />
        ))}
      </ChipGroup>
    </AppCard>
  );
}

export interface PanelSectionProps {
  /** Wraps a grid's counter, so that the editor can bring its error into view. */
  mark: (grid: GridName, counter: ReactElement) => ReactElement;
}

export function PanelSection({ mark }: PanelSectionProps): ReactElement {
  const { t } = useI18n();
  const edit = useDraftEdit();
  const { kind, stakes, maxPanels } = useEditor((state) => state.game);
  const { grids, offers } = KINDS[kind];
  return (
    <Column>
      <SystemChoice />
      <PanelChips />
      {offers.stakes && <KenoChoices types={offers.types} stakes={stakes ?? []} />}
      <ProblemLine problems={OTHER_PROBLEMS} />
      <Row wrap>
        <AppButton
          grow
          icon="shuffle"
          label={t('editor.quickTip')}
          onPress={() =>
            edit((draft, game, active) => withQuickTip(draft, game, active, secureBytes))
          }
          testID="quick-tip"
        />
        <AppButton
          label={t('editor.clear')}
          onPress={() => edit((draft, _, active) => withPanel(draft, active, CLEARED))}
          testID="clear-panel"
        />
      </Row>
      {mark('numbers', <PickCounter grid="numbers" />)}
      <NumberGrid grid="numbers" label={t('editor.numbers')} />
      {grids.extraNumbers.highest > 0 && (
        <>
          <Heading>{t('slip.extraNumbers')}</Heading>
          {mark('extraNumbers', <PickCounter grid="extraNumbers" />)}
          <NumberGrid grid="extraNumbers" label={t('slip.extraNumbers')} />
        </>
      )}
      {maxPanels > 1 && <QuickTipCounts most={maxPanels} />}
    </Column>
  );
}
