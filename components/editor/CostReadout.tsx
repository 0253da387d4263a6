// The live cost beside the summary. A tap on it shows how it adds up.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { draftCost } from '../../domain/slips/draft';
import { exceedsLimit } from '../../domain/slips/validation';
import { useEditor } from '../../hooks/editorContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
import { ErrorLine } from '../common/messages';
import { Sheet } from '../common/Sheet';
import { CostBreakdown } from './CostBreakdown';

/** On its own, so that a new price renders nothing else. */
function Price(): ReactElement {
  const { format } = useI18n();
  const price = format.money(useEditor(({ draft, game }) => draftCost(draft, game).totalCents));
  const spoken = useAnnouncement(price);
  return (
    <AppText size="title" weight="bold" maxFontScale={1.1} testID="slip-cost" {...spoken}>
      {price}
    </AppText>
  );
}

export function CostReadout({ summary }: { summary: ReactNode }): ReactElement {
  const { t, format } = useI18n();
  const game = useEditor((state) => state.game);
  const isTooDear = useEditor((state) =>
    exceedsLimit(draftCost(state.draft, state.game).totalCents, state.game)
  );
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <ErrorLine
        text={
          isTooDear
            ? t('problem.costLimitOf', { price: format.money(game.maxCostCents ?? 0) })
            : undefined
        }
      />
      <Row style={styles.readout}>
        {summary}
        <AppPressable
          accessibilityHint={t('cost.title')}
          onPress={() => setExplaining(true)}
          style={styles.cost}
          testID="cost-details"
        >
          <Price />
        </AppPressable>
      </Row>
      {explaining && (
        <Sheet title={t('cost.title')} onClose={() => setExplaining(false)}>
          <CostBreakdown />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: { marginTop: -SPACING.s, marginBottom: -SPACING.s },
  cost: { minHeight: TOUCH_TARGET.least, justifyContent: 'center' },
});
