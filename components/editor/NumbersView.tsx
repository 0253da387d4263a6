// The view of one panel: its whole grid, with everything that fills it, on one screen.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { KINDS } from '../../domain/games/tables';
import { useEditor, useEditorActions } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { secureBytes } from '../../services/randomness';
import { PALETTE, RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from '../common/buttons';
import { Column, Row } from '../common/layout';
import { KenoChoices } from './KenoChoices';
import { NumberGrid } from './NumberGrid';
import { PickCounter } from './PickCounter';
import { ProblemLine } from './ProblemLine';
import { QuickTips } from './QuickTips';
import { Section } from './Section';
import { SystemChoice } from './SystemChoice';
import { ToolButton } from './ToolButton';

const CHOICE_PROBLEMS = ['system', 'kenoType', 'stake', 'numberRange', 'duplicateNumber'] as const;

function usePanelPlace(): { active: number; count: number; hasNext: boolean } {
  return useEditor(
    useShallow(({ active, draft: { panels }, game }) => ({
      active,
      count: panels.length,
      hasNext: active + 1 < Math.max(panels.length, game.maxPanels),
    }))
  );
}

function PanelStepper(): ReactElement {
  const { t } = useI18n();
  const { openPanel } = useEditorActions();
  const { active, count, hasNext } = usePanelPlace();
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        label={t('editor.previousPanel')}
        disabled={active === 0}
        onPress={() => openPanel(active - 1)}
        style={styles.step}
        testID="panel-before"
      />
      <PickCounter
        grid="numbers"
        title={t('editor.panelOf', { number: active + 1, total: count })}
      />
      <IconButton
        icon="chevron-forward"
        label={t('editor.nextPanel')}
        disabled={!hasNext}
        onPress={() => openPanel(active + 1)}
        style={styles.step}
        testID="panel-after"
      />
    </Row>
  );
}

function NextButton(): ReactElement {
  const { t } = useI18n();
  const { openPanel, showView } = useEditorActions();
  const { active, count, hasNext } = usePanelPlace();
  if (!hasNext)
    return (
      <ToolButton label={t('editor.toSlip')} onPress={() => showView('slip')} testID="to-slip" />
    );
  return (
    <ToolButton
      label={t('editor.nextPanel')}
      onPress={() => openPanel(active + 1)}
      testID={active + 1 < count ? 'next-panel' : 'add-panel'}
    />
  );
}

export function NumbersView(): ReactElement {
  const { t } = useI18n();
  const { quickTip, clearPanel } = useEditorActions();
  const { kind, stakes } = useEditor((state) => state.game);
  const { grids, offers } = KINDS[kind];
  return (
    <Column style={styles.view}>
      <Section name="choices">
        <Row wrap style={styles.tools}>
          <SystemChoice />
          {offers.stakes && <KenoChoices types={offers.types} stakes={stakes ?? []} />}
          <QuickTips />
        </Row>
        <ProblemLine problems={CHOICE_PROBLEMS} />
      </Section>
      <Section name="numbers">
        <PanelStepper />
      </Section>
      <NumberGrid grid="numbers" label={t('editor.view.numbers')} />
      {grids.extraNumbers.highest > 0 && (
        <Section name="extraNumbers">
          <PickCounter grid="extraNumbers" />
          <NumberGrid grid="extraNumbers" label={t('slip.extraNumbers')} />
        </Section>
      )}
      <Row wrap style={styles.tools}>
        <ToolButton
          label={t('editor.quickTip')}
          onPress={() => quickTip(secureBytes)}
          testID="quick-tip"
        />
        <ToolButton label={t('editor.clear')} onPress={clearPanel} testID="clear-panel" />
        <NextButton />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // It takes back most of the page's bottom padding, so that a view that fits does not scroll.
  view: { gap: 6, marginBottom: SPACING.s - SPACING.l },
  tools: { gap: 6, alignItems: 'stretch' },
  step: { borderRadius: RADIUS.control, backgroundColor: PALETTE.card },
});
