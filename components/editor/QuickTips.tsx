// Fills the slip with quick tips, up to a chosen number of panels.
import type { ReactElement } from 'react';

import { range } from '../../domain/common/counting';
import { useEditor, useEditorActions } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { secureBytes } from '../../services/randomness';
import { Note } from '../common/AppText';
import { ChoiceGrid } from './ChoiceGrid';
import { SheetButton } from './ToolButton';

export function QuickTips(): ReactElement | null {
  const { t } = useI18n();
  const { quickTips } = useEditorActions();
  const most = useEditor(({ game }) => game.maxPanels);
  if (most < 2) return null;
  return (
    <SheetButton label={t('editor.quickTips')} title={t('editor.howMany')} testID="quick-tips">
      {(close) => (
        <>
          <Note>{t('editor.quickTipsText')}</Note>
          <ChoiceGrid
            label={t('editor.howMany')}
            values={range(1, most)}
            spokenName={(count) => t('slip.panels', { count })}
            onChoose={(count) => {
              close();
              quickTips(count, secureBytes);
            }}
            testID="quick-tips"
          />
        </>
      )}
    </SheetButton>
  );
}
