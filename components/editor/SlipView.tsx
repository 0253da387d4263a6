// The view of the whole slip: its panels or its number, and then its options.
import { useDeferredValue, type ReactElement } from 'react';

import { hasGrid } from '../../domain/games/grids';
import { useEditor } from '../../hooks/editorContext';
import { useI18n } from '../../hooks/useI18n';
import { AnnualTerm } from '../annual/AnnualTerm';
import { PrizePlan } from '../annual/PrizePlan';
import { ShareChoice } from '../annual/ShareChoice';
import { Heading } from '../common/AppText';
import { AppCard } from '../common/layout';
import { FooterNotice } from '../help/FooterNotice';
import { AddOnSection } from './AddOnSection';
import { CostBreakdown } from './CostBreakdown';
import { PanelRows } from './PanelRows';
import { Section } from './Section';
import { SlipNumberSection } from './SlipNumberSection';
import { TermSection } from './TermSection';

/** `itemId` is the basket item being edited. */
export function SlipView({ itemId }: { itemId: string | undefined }): ReactElement {
  const { t } = useI18n();
  const game = useEditor((state) => state.game);
  const hasAddOns = useEditor(({ saved, draft }) =>
    [game, saved, draft].some(({ addOns }) => addOns.length > 0)
  );
  const isRevealing = useEditor(({ revealed }) => revealed !== undefined);
  // What lies below the first screenful follows once that is up, unless it is to be scrolled to.
  const showsRest = useDeferredValue(true, isRevealing);
  const hasPanels = hasGrid(game.kind);
  const number = (
    <Section name="number">
      <SlipNumberSection />
    </Section>
  );
  return (
    <>
      {hasPanels ? (
        <Section name="panels">
          <PanelRows />
        </Section>
      ) : (
        number
      )}
      {game.annual && (
        <Section name="share">
          <ShareChoice />
        </Section>
      )}
      <Section name="term">
        {game.annual ? <AnnualTerm itemId={itemId} /> : <TermSection />}
      </Section>
      {showsRest && (
        <>
          {hasAddOns && (
            <Section name="addOns">
              <AddOnSection />
            </Section>
          )}
          {hasPanels ? number : <PrizePlan />}
          {game.annual && (
            <AppCard>
              <Heading>{t('cost.title')}</Heading>
              <CostBreakdown />
            </AppCard>
          )}
          <FooterNotice />
        </>
      )}
    </>
  );
}
