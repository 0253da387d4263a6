// A game's results for the draw date that the player picks.
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { drawDate, type Draw } from '../../domain/content/draw';
import type { DateSpan } from '../../domain/content/pastDraws';
import type { Game } from '../../domain/games/game';
import { hasResult } from '../../domain/games/hits';
import { addOnsDrawnWith, mainLottery } from '../../domain/games/lotteries';
import { useI18n } from '../../hooks/useI18n';
import { useGames } from '../../hooks/useOffer';
import { usePastDraws } from '../../hooks/usePastDraws';
import { useContent } from '../../stores/appStores';
import { entryOf, FEEDS } from '../../stores/contentStore';
import { Note } from '../common/AppText';
import { BelowFold } from '../common/BelowFold';
import { AppButton } from '../common/buttons';
import { Chip } from '../common/Chip';
import { Column, CARD_STYLE } from '../common/layout';
import { FeedState } from '../common/loadStates';
import { EmptyState, Spinner, ErrorLine } from '../common/messages';
import { LinkRow } from '../common/rows';
import { Sheet, SHEET_CONTENT } from '../common/Sheet';
import { AddOnNumbers, type AddOnNumbersProps, type OpenDraw } from './AddOnNumbers';
import { LotteryResult } from './LotteryResult';

function DrawResults({ game, draw, onOpen }: AddOnNumbersProps): ReactElement {
  const { t } = useI18n();
  const games = useGames();
  return (
    <>
      <LotteryResult game={game} lottery={mainLottery(game)} draw={draw}>
        <AddOnNumbers game={game} draw={draw} onOpen={onOpen} />
      </LotteryResult>
      <BelowFold>
        {addOnsDrawnWith(game.id, games, { withdrawn: true })
          .filter((lottery) => hasResult(lottery, draw))
          .map((lottery) => (
            <LotteryResult key={lottery.id} game={game} lottery={lottery} draw={draw} />
          ))}
        <Note align="center">{t('common.noGuarantee')}</Note>
      </BelowFold>
    </>
  );
}

export interface GameResultsProps {
  game: Game;
  /** Left out for the latest draw. */
  wanted: DateSpan | undefined;
  onOpen: OpenDraw;
}

export function GameResults({ game, wanted, onOpen }: GameResultsProps): ReactElement {
  const { t, format } = useI18n();
  const { draws, draw, pages, older, loadOlder } = usePastDraws(game.id, wanted);
  const pagesAreIn = useContent((state) => pages.every((page) => entryOf(state, page).data));
  const pageFailed = useContent((state) => pages.some((page) => entryOf(state, page).failed));
  const [choosing, setChoosing] = useState(false);
  const date = draw?.drawAt ?? wanted?.to;

  function choose(chosen: Draw): void {
    onOpen(game.id, { from: drawDate(chosen), to: drawDate(chosen) });
    setChoosing(false);
  }

  const olderDraws = (
    <Column>
      <ErrorLine text={older === 'failed' ? t('feed.failed') : undefined} />
      {older === 'none' ? (
        <Note align="center">{t('results.noOlder')}</Note>
      ) : (
        <AppButton
          label={t(older === 'loading' ? 'common.loading' : 'results.older')}
          onPress={loadOlder}
          testID="older-draws"
        />
      )}
    </Column>
  );

  function content(): ReactElement | null {
    if (draw && hasResult(mainLottery(game), draw))
      return <DrawResults game={game} draw={draw} onOpen={onOpen} />;
    if (!pagesAreIn) return pageFailed ? null : <Spinner />;
    if (date) return <EmptyState icon="time-outline" title={t('results.notIn')} />;
    return (
      <EmptyState icon="calendar-outline" title={t('results.none')}>
        {olderDraws}
      </EmptyState>
    );
  }

  return (
    <FeedState feed={FEEDS.draws(game.id)} also={pages}>
      {date && (
        <LinkRow
          label={t('results.date')}
          value={format.date(date)}
          onPress={() => setChoosing(true)}
          style={CARD_STYLE}
          testID="draw-date"
        />
      )}
      {content()}
      {choosing && (
        <Sheet list title={t('results.date')} onClose={() => setChoosing(false)}>
          <FlatList
            data={draws}
            initialNumToRender={16}
            contentContainerStyle={SHEET_CONTENT}
            ListFooterComponent={olderDraws}
            renderItem={({ item }) => (
              <Chip
                label={format.date(item.drawAt)}
                chosen={item.id === draw?.id}
                onPress={() => choose(item)}
                testID={`draw-${drawDate(item)}`}
              />
            )}
          />
        </Sheet>
      )}
    </FeedState>
  );
}
