// The slip editor, and the annual ticket's. A game with a grid has two views, any other has one.
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { FeedState } from '../../components/common/loadStates';
import { EmptyState } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { EditorExits } from '../../components/editor/EditorExits';
import { EnteredNotice, ResumedLine } from '../../components/editor/EditorNotices';
import { HowToPlayLink } from '../../components/editor/HowToPlayLink';
import { NumbersView } from '../../components/editor/NumbersView';
import { Sections } from '../../components/editor/Section';
import { SlipView } from '../../components/editor/SlipView';
import { ViewTabs } from '../../components/editor/ViewTabs';
import type { Game } from '../../domain/games/game';
import { hasGrid } from '../../domain/games/grids';
import { EditorContext, useEditor } from '../../hooks/editorContext';
import type { EditorParams, RouteProps } from '../../hooks/routes';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { FEEDS } from '../../stores/contentStore';

interface ShownViewProps {
  params: EditorParams;
  onStartOver: () => void;
}

function ShownView({ params, onStartOver }: ShownViewProps): ReactElement {
  const { item, favourite, preset } = params;
  const showsNumbers = useEditor(({ game, view }) => hasGrid(game.kind) && view === 'numbers');
  if (showsNumbers) return <NumbersView />;
  return (
    <>
      <ResumedLine
        what={(item ?? favourite ?? preset) ? 'changes' : 'slip'}
        onStartOver={onStartOver}
      />
      <SlipView itemId={item?.id} />
    </>
  );
}

function Editor({
  game,
  route: { params },
  navigation,
}: RouteProps<'Editor'> & { game: Game }): ReactElement {
  const { t } = useI18n();
  const scroller = useRef<ScrollView>(null);
  const session = useEditorSession(game, params);
  const { item, favourite } = params;

  function explain(): void {
    navigation.navigate('HowToPlay', { gameId: game.id, play: session.store.getState().draft });
  }

  return (
    <EditorContext value={session.store}>
      <Page
        title={game.annual ? t('annual.title') : game.name}
        subtitle={favourite && t('editor.favourite', { name: favourite.name })}
        actions={<HowToPlayLink onPress={explain} />}
        footer={<EditorExits session={session} params={params} />}
        scrollRef={scroller}
      >
        <Sections scroller={scroller}>
          {item && <EnteredNotice item={item} />}
          {hasGrid(game.kind) && <ViewTabs />}
          <ShownView params={params} onStartOver={session.startOver} />
        </Sections>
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
