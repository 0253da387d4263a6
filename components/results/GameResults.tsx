// A game's results for the draw date that the player picks.
import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { drawDate } from '../../domain/draw';
import type { Game } from '../../domain/game';
import { hasResult } from '../../domain/hits';
import { addOnsDrawnWith, mainLottery } from '../../domain/lotteries';
import { useGames } from '../../hooks/useOffer';
import { usePastDraws } from '../../hooks/usePastDraws';
import { useWording } from '../../hooks/useWording';
import { Action } from '../common/buttons';
import { Chip } from '../common/Chip';
import { Column, TILE } from '../common/layout';
import { BlankState, ErrorLine } from '../common/messages';
import { LinkRow } from '../common/rows';
import { Sheet, SHEET_CONTENT } from '../common/Sheet';
import { Note } from '../common/Txt';
import { LotteryResult } from './LotteryResult';

export function GameResults({ game }: { game: Game }): ReactElement {
  const { t, format } = useWording();
  const games = useGames();
  const { draws, older, loadOlder } = usePastDraws(game.id);
  const [chosenId, setChosenId] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  // The add-ons' tables lie below the first screenful, and follow once that is up.
  const showsAddOns = useDeferredValue(true, false);
  const draw = draws.find(({ id }) => id === chosenId) ?? draws.at(0);

  function choose(id: string): void {
    setChosenId(id);
    setChoosing(false);
  }

  const olderDraws = (
    <Column>
      <ErrorLine text={older === 'failed' ? t('feed.failed') : undefined} />
      {older === 'none' ? (
        <Note align="center">{t('results.noOlder')}</Note>
      ) : (
        <Action label={t('results.older')} onPress={loadOlder} testID="older-draws" />
      )}
    </Column>
  );
  if (!draw)
    return (
      <BlankState icon="calendar-outline" title={t('results.none')}>
        {olderDraws}
      </BlankState>
    );

  const lotteries = [
    mainLottery(game),
    ...(showsAddOns ? addOnsDrawnWith(game.id, games, { withdrawn: true }) : []),
  ];
  return (
    <>
      <LinkRow
        label={t('results.date')}
        value={format.date(draw.drawAt)}
        onPress={() => setChoosing(true)}
        style={TILE}
        testID="draw-date"
      />
      {lotteries
        .filter((lottery) => hasResult(lottery, draw))
        .map((lottery) => (
          <LotteryResult key={lottery.id} lottery={lottery} draw={draw} />
        ))}
      <Note align="center">{t('common.noGuarantee')}</Note>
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
                chosen={item.id === draw.id}
                onPress={() => choose(item.id)}
                testID={`draw-${drawDate(item)}`}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
