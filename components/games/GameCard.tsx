// One game in the overview: price, add-ons, next draw and the time left to enter.
import type { ReactElement } from 'react';

import { lowestPrice } from '../../domain/cost';
import type { Game } from '../../domain/game';
import { firstOpenDraw } from '../../domain/term';
import { useStack } from '../../hooks/routes';
import { useNow } from '../../hooks/useNow';
import { useDraws } from '../../hooks/useOffer';
import { useWording } from '../../hooks/useWording';
import { drawMoment } from '../../i18n/phrases';
import { GAP } from '../../theme/tokens';
import { Glyph } from '../common/Glyph';
import { Column, Row, TILE } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Note, Txt } from '../common/Txt';
import { GameLine } from '../numbers/GameLine';

function NextDraw({ game }: { game: Game }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const now = useNow(1000);
  const next = firstOpenDraw(useDraws(game), game.drawDays, now);
  if (!next) return <Note>{t('games.noDraw')}</Note>;
  return (
    <Column gap="none">
      <Txt size="note">{`${t('games.nextDraw')}: ${drawMoment(wording, next, now)}`}</Txt>
      <Txt size="note" tone="link">
        {t('games.closesIn', { time: format.countdown(Date.parse(next.deadlineAt) - now) })}
      </Txt>
    </Column>
  );
}

export function GameCard({ game }: { game: Game }): ReactElement {
  const { t, format } = useWording();
  const stack = useStack();
  const price = t(`games.price.${game.kind}`, { price: format.money(lowestPrice(game)) });
  const names = game.addOns.map((id) => game.addOnTerms[id].name).join(', ');
  return (
    <Tappable
      accessibilityHint={t('games.play')}
      onPress={() => stack.navigate('Editor', { gameId: game.id })}
      style={[TILE, { gap: GAP.s }]}
      testID={`play-${game.id}`}
    >
      <Row gap="none">
        <Column grow>
          <GameLine
            kind={game.kind}
            title={game.name}
            notes={[
              price,
              game.feeCents > 0 && t('games.plusFee', { fee: format.money(game.feeCents) }),
            ]}
          />
        </Column>
        <Glyph name="chevron-forward" tone="quiet" size={18} />
      </Row>
      <NextDraw game={game} />
      {names !== '' && <Note size="small">{t('games.addOns', { names })}</Note>}
    </Tappable>
  );
}
