// The switch between the editor's two views.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isBlank } from '../../domain/games/grids';
import { useEditor, useEditorActions } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { joinParts } from '../../i18n/phrases';
import type { EditorView } from '../../stores/editorStore';
import { PALETTE, RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

function ViewTab({ view }: { view: EditorView }): ReactElement {
  const { t } = useI18n();
  const { showView } = useEditorActions();
  const chosen = useEditor((state) => state.view === view);
  const count = useEditor(({ draft }) =>
    view === 'slip' ? draft.panels.filter((panel) => !isBlank(panel)).length : 0
  );
  const name = t(`editor.view.${view}`);
  return (
    <AppPressable
      role="tab"
      aria-selected={chosen}
      aria-label={count > 0 ? `${name}, ${t('slip.panels', { count })}` : name}
      onPress={() => showView(view)}
      style={[styles.tab, chosen && styles.chosen]}
      testID={`view-${view}`}
    >
      <AppText weight="medium" tone={chosen ? 'text' : 'quiet'} align="center" maxFontScale={1.4}>
        {joinParts([name, count > 0 && String(count)])}
      </AppText>
    </AppPressable>
  );
}

export function ViewTabs(): ReactElement {
  return (
    <Row gap="none" role="tablist" style={styles.tabs}>
      <ViewTab view="numbers" />
      <ViewTab view="slip" />
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { alignItems: 'stretch', borderRadius: RADIUS.control, backgroundColor: PALETTE.card },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET.least,
    paddingHorizontal: SPACING.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: PALETTE.card,
  },
  chosen: { borderColor: PALETTE.link },
});
