// One slip in the basket, with whatever has changed since it was added.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isAcceptable } from '../../domain/basket';
import type { ItemProblem } from '../../domain/handover';
import { useStack } from '../../hooks/routes';
import { useBasketActions } from '../../hooks/useBasketActions';
import { useLineTerm, type BasketLine } from '../../hooks/useBasketLines';
import { useWording } from '../../hooks/useWording';
import { joined, slipOutline, termPhrase } from '../../i18n/phrases';
import { GAP } from '../../theme/tokens';
import { Action, GlyphAction } from '../common/buttons';
import { Row, Tile } from '../common/layout';
import { Notice, Pill } from '../common/messages';
import { Txt } from '../common/Txt';
import { GameLine } from '../numbers/GameLine';
import { PlayedNumbers } from '../numbers/PlayedNumbers';

const PANELS_SHOWN = 2;

function SlipChanges({
  line,
  deadline,
}: {
  line: BasketLine;
  deadline?: string;
}): ReactElement | null {
  const { t, format } = useWording();
  const { accept, remove } = useBasketActions();
  const { item, problems } = line;

  function describe({ problem, costCents = 0, firstDrawDate }: ItemProblem): string[] {
    if (problem === 'priceChanged') {
      return [
        t('problem.priceChanged', {
          before: format.money(item.slip.costCents),
          now: format.money(costCents),
        }),
      ];
    }
    const cause = problem === 'drawClosed' ? [] : [t(`problem.${problem}`)];
    return firstDrawDate
      ? [...cause, t('problem.newFirstDraw', { date: format.date(firstDrawDate) })]
      : cause;
  }

  const closed = deadline ? [t('problem.deadline', { time: format.clock(deadline) })] : [];
  const lines = [...closed, ...problems.flatMap(describe)];
  if (lines.length === 0) return null;
  const acceptable = problems.every(isAcceptable);
  return (
    <Notice
      silent={problems.length > 0}
      tone={acceptable ? 'waiting' : 'wrong'}
      text={lines.join('\n')}
      testID="slip-changes"
    >
      {problems.length > 0 && acceptable && (
        <Action
          label={t('basket.accept')}
          onPress={() => accept(problems)}
          testID="accept-change"
        />
      )}
      {problems.some(({ problem }) => problem === 'alreadySent') && (
        <Action label={t('common.remove')} onPress={() => remove(item.id)} testID="remove-sent" />
      )}
    </Notice>
  );
}

export function BasketCard({ line }: { line: BasketLine }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const stack = useStack();
  const { remove } = useBasketActions();
  const { item, game, costCents, inFlight } = line;
  const { firstDrawDate, deadline } = useLineTerm(line);
  const { slip } = item;
  const name = game?.name ?? slip.gameId;
  const notes = [slipOutline(wording, slip, game), termPhrase(wording, slip, game, firstDrawDate)];
  return (
    <Tile testID="basket-item">
      <GameLine
        kind={game?.kind}
        title={name}
        notes={slip.annual ? notes : [joined(notes)]}
        end={<Txt weight="bold">{format.money(costCents)}</Txt>}
      />
      <PlayedNumbers play={slip} kind={game?.kind} mostPanels={PANELS_SHOWN}>
        <Row gap="none" style={styles.actions}>
          <GlyphAction
            icon="create-outline"
            tone="quiet"
            label={t('common.named', { action: t('common.edit'), name })}
            onPress={() => stack.navigate('Editor', { gameId: slip.gameId, item })}
            testID="basket-edit"
          />
          <GlyphAction
            icon="trash-outline"
            tone="quiet"
            label={t('common.named', { action: t('common.remove'), name })}
            onPress={() => remove(item.id)}
            testID="basket-remove"
          />
        </Row>
      </PlayedNumbers>
      {inFlight === 'earlier' && <Notice silent tone="waiting" text={t('basket.earlierSent')} />}
      {inFlight === 'itself' && (
        <Row>
          <Pill tone="waiting" label={t('basket.held')} />
        </Row>
      )}
      {item.earlierEntered && (
        <Notice
          tone="waiting"
          icon="copy-outline"
          text={t('basket.earlierEntered')}
          testID="earlier-entered"
        />
      )}
      <SlipChanges line={line} deadline={deadline} />
    </Tile>
  );
}

const styles = StyleSheet.create({ actions: { marginRight: -GAP.s, marginVertical: -GAP.xs } });
