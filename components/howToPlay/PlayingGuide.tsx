// How a game is played, and what its terms mean, with the player's own ticket number where known.
import type { ReactElement } from 'react';

import { drawGameId, type Game } from '../../domain/games/game';
import { hasGrid, rowCount } from '../../domain/games/grids';
import { hasSuperNumber } from '../../domain/games/lotteries';
import { KINDS } from '../../domain/games/tables';
import { MAX_WEEKS } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import { useGame } from '../../hooks/useOffer';
import { AppText, Heading } from '../common/AppText';
import { AppCard } from '../common/layout';

const EXAMPLE_NUMBER = '4710382';

export interface TopicProps {
  title: string;
  sentences: readonly (string | false | undefined)[];
}

export function Topic({ title, sentences }: TopicProps): ReactElement {
  return (
    <AppCard>
      <Heading>{title}</Heading>
      <AppText>{sentences.filter(Boolean).join(' ')}</AppText>
    </AppCard>
  );
}

export interface PlayingGuideProps {
  game: Game;
  ownNumber: string | undefined;
}

export function PlayingGuide({ game, ownNumber }: PlayingGuideProps): ReactElement {
  const { t, format } = useI18n();
  const { kind, annual, systems } = game;
  const { grids, offers } = KINDS[kind];
  const { numbers, extraNumbers } = grids;
  const weekly = useGame(drawGameId(game)) ?? game;
  const types = { least: offers.types.at(0), most: offers.types.at(-1) };
  const number = ownNumber ?? EXAMPLE_NUMBER;
  const system = systems.at(0);
  const rows = system ? rowCount(kind, system) : 0;

  const picking = [
    types.least
      ? t('howToPlay.pickByType', { ...types, ...numbers })
      : t('howToPlay.pick', { count: numbers.row, highest: numbers.highest }),
    extraNumbers.row > 0 &&
      t('howToPlay.pickExtra', { count: extraNumbers.row, highest: extraNumbers.highest }),
    t('howToPlay.panels', { count: game.maxPanels }),
  ];
  const term = annual
    ? [
        t('howToPlay.annual', { count: annual.draws * game.drawDays.length, game: weekly.name }),
        t('annual.noSubscription'),
      ]
    : [t('howToPlay.weeks', { count: MAX_WEEKS })];
  return (
    <>
      <Topic
        title={t('howToPlay.playing')}
        sentences={[...(hasGrid(kind) ? picking : [t('howToPlay.ticketNumber')]), ...term]}
      />
      {types.least && <Topic title={t('howToPlay.type')} sentences={[t('howToPlay.typeText')]} />}
      {hasSuperNumber(kind) && (
        <Topic
          title={t('slip.superNumber')}
          sentences={[
            t('howToPlay.superNumberText'),
            t('howToPlay.superNumberOwn', { number, digit: number.slice(-1) }),
          ]}
        />
      )}
      {system && (
        <Topic
          title={t('howToPlay.system')}
          sentences={[
            t('howToPlay.systemText'),
            t('howToPlay.systemExample', {
              id: system.id,
              rows,
              price: format.money(rows * game.panelPrice),
            }),
          ]}
        />
      )}
      {!hasGrid(kind) && (
        <Topic
          title={t('howToPlay.digits')}
          sentences={[
            t('howToPlay.digitsText'),
            t(ownNumber ? 'howToPlay.digitsOwn' : 'howToPlay.digitsExample', {
              number,
              one: number.slice(-1),
              three: number.slice(-3),
            }),
          ]}
        />
      )}
    </>
  );
}
