// The slip's options in one line, which leads to them. An offer to undo takes its place for a
// moment, because a toast would push the grid's buttons off a small screen.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Game } from '../../domain/games/game';
import type { Play } from '../../domain/slips/slip';
import { useEditor, useEditorActions } from '../../hooks/editorContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import type { I18n } from '../../i18n/i18n';
import { daysPhrase, firstDrawPhrase, joinParts, shareName } from '../../i18n/phrases';
import type { UndoStep } from '../../stores/editorStore';
import { UNDO_MS } from '../../stores/toastStore';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';

/** More are only counted, so that the line keeps its height. */
const NAMED_ADD_ONS = 2;
const MAX_FONT_SCALE = 1.3;

type Options = Pick<Play, 'drawDays' | 'weeks' | 'addOns' | 'annual'>;

function summaryOf(i18n: I18n, options: Options, game: Game, nextStart?: string): string {
  const { t } = i18n;
  const { drawDays, weeks, addOns, annual } = options;
  const named = addOns.map((id) => game.addOnTerms[id]?.name ?? id);
  const extras =
    named.length > NAMED_ADD_ONS ? [t('editor.addOnCount', { count: named.length })] : named;
  if (annual)
    return joinParts([
      shareName(i18n, annual.share ?? 1),
      firstDrawPhrase(i18n, annual.firstDrawDate ?? nextStart),
      ...extras,
    ]);
  return joinParts([
    daysPhrase(i18n, drawDays) || t('editor.noDay'),
    t('slip.weeks', { count: weeks }),
    ...extras,
    addOns.length === 0 && game.addOns.length > 0 && t('editor.noAddOn'),
  ]);
}

function Summary(): ReactElement {
  const i18n = useI18n();
  const { reveal } = useEditorActions();
  const game = useEditor((state) => state.game);
  const nextStart = useEditor(({ starts }) => starts.at(0));
  const options = useEditor(
    useShallow(({ draft: { drawDays, weeks, addOns, annual } }) => ({
      drawDays,
      weeks,
      addOns,
      annual,
    }))
  );
  return (
    <AppPressable
      accessibilityHint={i18n.t('editor.toOptions')}
      onPress={() => reveal('term')}
      style={styles.line}
      testID="slip-summary"
    >
      <AppText size="note" weight="medium" tone="link" maxFontScale={MAX_FONT_SCALE}>
        {summaryOf(i18n, options, game, nextStart)}
      </AppText>
      <AppIcon name="chevron-forward" tone="link" size={12} />
    </AppPressable>
  );
}

function UndoOffer({ undos }: { undos: readonly UndoStep[] }): ReactElement {
  const { t } = useI18n();
  const { undo, endUndo } = useEditorActions();
  const [{ what, position }] = undos;
  const text = t(`editor.done.${what}`, { number: position + 1 });
  const spoken = useAnnouncement(text, 'alert');
  useEffect(() => {
    const timer = setTimeout(endUndo, UNDO_MS);
    return () => clearTimeout(timer);
  }, [undos, endUndo]);
  return (
    <AppPressable
      key={undos.length}
      onPress={undo}
      style={[styles.line, styles.undo]}
      testID="undo"
    >
      <AppIcon name="arrow-undo-outline" tone="link" />
      <Column gap="none" grow>
        <AppText size="note" maxFontScale={MAX_FONT_SCALE} {...spoken}>
          {text}
        </AppText>
        <AppText size="note" weight="medium" tone="link" maxFontScale={MAX_FONT_SCALE}>
          {t('common.undo')}
        </AppText>
      </Column>
    </AppPressable>
  );
}

export function SlipSummary(): ReactElement {
  const undos = useEditor((state) => state.undos);
  return undos.length > 0 ? <UndoOffer undos={undos} /> : <Summary />;
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.least,
  },
  undo: { gap: SPACING.s },
});
