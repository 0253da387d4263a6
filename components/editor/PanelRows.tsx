// Every panel as a row of numbers, to open or remove.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { range } from '../../domain/common/counting';
import { GRID_NAMES, isBlank, picksNeeded } from '../../domain/games/grids';
import { KINDS } from '../../domain/games/tables';
import { useEditor, useEditorActions } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import { holdSecondTap } from '../../services/secondTap';
import { shownFaults } from '../../stores/editorStore';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { Note } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { AppCard, Column, Row } from '../common/layout';
import { Balls } from '../numbers/Balls';
import { ProblemLine } from './ProblemLine';
import { QuickTips } from './QuickTips';
import { ToolButton } from './ToolButton';

const PanelRow = memo(function PanelRow({ position }: { position: number }): ReactElement | null {
  const { t, format } = useI18n();
  const { openPanel, removePanel } = useEditorActions();
  const game = useEditor((state) => state.game);
  const system = useEditor(({ draft }) => draft.system);
  const panel = useEditor(({ draft }) => draft.panels.at(position));
  const isAlone = useEditor(({ draft }) => draft.panels.length === 1);
  const problem = useEditor(
    (state) => shownFaults(state).find((fault) => fault.panel === position)?.problem
  );
  if (!panel) return null;
  const { numbers, extraNumbers, kenoType, stakeCents } = panel;
  const number = position + 1;
  const name = t('slip.panel', { number });
  const isEmpty = isBlank(panel);
  const needed = picksNeeded(game, system, panel);
  const counts = joinParts(
    GRID_NAMES.filter((grid) => panel[grid].length !== needed[grid]).map((grid) =>
      t(`editor.picked.${grid}`, { picked: panel[grid].length, needed: needed[grid] })
    )
  );

  function remark(): ReactElement | undefined {
    if (isEmpty) return <Note>{t('editor.emptyPanel')}</Note>;
    if (counts) return <Note tone={problem ? 'error' : 'waiting'}>{counts}</Note>;
    return problem && <Note tone="error">{t(`problem.${problem}`)}</Note>;
  }

  function remove(): void {
    removePanel(position);
    holdSecondTap();
  }

  return (
    <Row gap="none" testID="slip-row">
      <AppPressable
        accessibilityHint={t('common.named', { action: t('common.edit'), name })}
        onPress={() => openPanel(position)}
        style={styles.open}
        testID={`panel-${number}`}
      >
        <Note maxFontScale={1.3} style={styles.number}>
          {number}
        </Note>
        <Column gap="none" grow>
          {!isEmpty && <Balls kind={game.kind} numbers={numbers} extraNumbers={extraNumbers} />}
          {KINDS[game.kind].offers.stakes && (
            <Note>{t('slip.keno', { type: kenoType, stake: format.prize(stakeCents ?? 0) })}</Note>
          )}
          {remark()}
        </Column>
      </AppPressable>
      {!(isAlone && isEmpty) && (
        <IconButton
          icon="close"
          tone="quiet"
          label={t('common.named', { action: t('common.remove'), name })}
          onPress={remove}
          testID={`remove-panel-${number}`}
        />
      )}
    </Row>
  );
});

export function PanelRows(): ReactElement {
  const { t } = useI18n();
  const { openPanel } = useEditorActions();
  const count = useEditor(({ draft }) => draft.panels.length);
  const system = useEditor(({ draft }) => draft.system);
  const most = useEditor(({ game }) => game.maxPanels);
  return (
    <AppCard gap="none" style={styles.card}>
      <Column gap="none" style={styles.remarks}>
        {system && <Note style={styles.system}>{t('slip.system', { id: system })}</Note>}
        <ProblemLine problems={['panelCount', 'system']} />
      </Column>
      {range(0, count - 1).map((position) => (
        <PanelRow key={position} position={position} />
      ))}
      <Row wrap style={styles.actions}>
        {count < most && (
          <ToolButton
            label={t('editor.addPanel')}
            onPress={() => openPanel(count)}
            testID="add-panel"
          />
        )}
        <QuickTips />
      </Row>
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: SPACING.xs,
    paddingRight: 0,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  remarks: { paddingRight: SPACING.sm },
  system: { paddingTop: SPACING.xs },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.least,
    paddingVertical: SPACING.xs,
  },
  number: { minWidth: SPACING.l, flexShrink: 0 },
  actions: { paddingTop: SPACING.xs, paddingRight: SPACING.sm },
});
