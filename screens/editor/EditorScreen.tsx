// The slip editor, and the annual ticket's: the same frame around different sections.
import { useDeferredValue, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { AnnualTerm } from '../../components/annual/AnnualTerm';
import { PrizePlan } from '../../components/annual/PrizePlan';
import { ShareChoice } from '../../components/annual/ShareChoice';
import { Heading } from '../../components/common/AppText';
import { IconButton } from '../../components/common/buttons';
import { AppCard } from '../../components/common/layout';
import { FeedState } from '../../components/common/loadStates';
import { EmptyState } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { AddOnSection } from '../../components/editor/AddOnSection';
import { CostBreakdown } from '../../components/editor/CostBreakdown';
import { EditorExits } from '../../components/editor/EditorExits';
import { PanelSection } from '../../components/editor/PanelSection';
import { SlipNumberSection } from '../../components/editor/SlipNumberSection';
import { TermSection } from '../../components/editor/TermSection';
import { FooterNotice } from '../../components/help/FooterNotice';
import { drawGameId, type Game } from '../../domain/games/game';
import { hasGrid, type GridName } from '../../domain/games/grids';
import type { SlipProblem } from '../../domain/slips/validation';
import { EditorContext } from '../../hooks/editorContext';
import type { RouteProps } from '../../hooks/routes';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { FEEDS } from '../../stores/contentStore';
import { SPACING } from '../../theme/tokens';

/** Keeps the panel's chips in view above its grid. */
const ROOM_ABOVE = 170;

type SectionName = GridName | 'number' | 'term' | 'addOns';

/** Any other problem shows at the top. */
const SECTION_OF: Partial<Record<SlipProblem, SectionName>> = {
  numberCount: 'numbers',
  extraCount: 'extraNumbers',
  slipNumber: 'number',
  drawDays: 'term',
  weeks: 'term',
  firstDraw: 'term',
  addOn: 'addOns',
};

function Editor({
  game,
  route: { params },
  navigation,
}: RouteProps<'Editor'> & { game: Game }): ReactElement {
  const { t } = useI18n();
  const reducedMotion = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const sections = useRef<Partial<Record<SectionName, View | null>>>({});
  const top = useRef<View>(null);

  function reveal(name: SectionName | undefined): void {
    const scrollTo = (y: number): void =>
      scroller.current?.scrollTo({ y, animated: !reducedMotion });

    if (!name || !top.current) return scrollTo(0);
    sections.current[name]?.measureLayout(top.current, (_, y) =>
      scrollTo(Math.max(0, y - (name === 'numbers' ? ROOM_ABOVE : 0)))
    );
  }

  const session = useEditorSession(game, params, (problem) => reveal(SECTION_OF[problem]));
  // What lies below the first screenful follows once that is up.
  const showsRest = useDeferredValue(true, false);
  const section = (name: SectionName, content: ReactNode): ReactElement => (
    <View ref={(view) => void (sections.current[name] = view)} collapsable={false}>
      {content}
    </View>
  );
  const number = section('number', <SlipNumberSection reveal={() => reveal('number')} />);
  const addOns =
    game.addOns.length + session.store.getState().saved.addOns.length > 0 &&
    section('addOns', <AddOnSection />);
  return (
    <EditorContext value={session.store}>
      <Page
        title={game.annual ? t('annual.title') : game.name}
        actions={
          <IconButton
            icon="information-circle-outline"
            label={t('editor.info')}
            onPress={() => navigation.navigate('Results', { gameId: drawGameId(game) })}
          />
        }
        footer={
          <EditorExits session={session} editing={Boolean(params.item ?? params.favourite)} />
        }
        scrollRef={scroller}
      >
        <View ref={top} collapsable={false} style={{ gap: SPACING.sm }}>
          {hasGrid(game.kind) ? <PanelSection mark={section} /> : number}
          {game.annual && <ShareChoice />}
          {(showsRest || !hasGrid(game.kind)) &&
            section(
              'term',
              game.annual ? <AnnualTerm itemId={params.item?.id} /> : <TermSection />
            )}
          {showsRest && (
            <>
              {addOns}
              {hasGrid(game.kind) ? number : <PrizePlan />}
              {game.annual && (
                <AppCard>
                  <Heading>{t('cost.title')}</Heading>
                  <CostBreakdown />
                </AppCard>
              )}
              <FooterNotice />
            </>
          )}
        </View>
      </Page>
    </EditorContext>
  );
}

export function EditorScreen(props: RouteProps<'Editor'>): ReactElement {
  const { t } = useI18n();
  const game = useGame(props.route.params.gameId);
  if (game) return <Editor {...props} game={game} />;
  return (
    <Page title={t('games.title')}>
      <FeedState feed={FEEDS.games}>
        <EmptyState icon="grid-outline" title={t('games.unknown')} />
      </FeedState>
    </Page>
  );
}
