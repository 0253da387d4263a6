// What the editor has to say about where its slip comes from.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BasketItem } from '../../domain/basket/basket';
import { useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { useWasEntered } from '../../hooks/useUnsavedEdits';
import { RADIUS, SPACING, tint } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Notice } from '../common/messages';

export interface ResumedLineProps {
  what: 'slip' | 'changes';
  onStartOver: () => void;
}

export function ResumedLine({ what, onStartOver }: ResumedLineProps): ReactElement | null {
  const { t } = useI18n();
  if (!useEditor(({ resumed }) => resumed)) return null;
  return (
    <Row spread style={styles.line} testID="draft-resumed">
      <AppText size="note" style={styles.text}>
        {t(`editor.resumed.${what}`)}
      </AppText>
      <AppButton
        kind="link"
        label={t(`editor.startOver.${what}`)}
        onPress={onStartOver}
        testID="start-over"
      />
    </Row>
  );
}

export function EnteredNotice({ item }: { item: BasketItem }): ReactElement | null {
  const { t } = useI18n();
  if (!useWasEntered(item)) return null;
  return <Notice tone="waiting" text={t('editor.entered')} testID="entered-meanwhile" />;
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: tint('link'),
  },
  text: { paddingVertical: SPACING.xs },
});
