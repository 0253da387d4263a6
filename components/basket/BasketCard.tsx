// One slip in the basket, with whatever has changed since it was added.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useBasketActions } from '../../hooks/useBasketActions';
import { useWording } from '../../hooks/useWording';
import { joined, slipOutline, termPhrase } from '../../i18n/phrases';
import { GAP } from '../../theme/tokens';
import { Action, GlyphAction } from '../common/buttons';
import { Row, Tile } from '../common/layout';
import { Notice, Pill } from '../common/messages';
import { Txt } from '../common/Txt';
import { GameLine } from '../numbers/GameLine';
import { PlayedNumbers } from '../numbers/PlayedNumbers';
import { SlipChanges, type BasketLineProps } from './SlipChanges';

const PANELS_SHOWN = 2;

export function BasketCard({ line, locked }: BasketLineProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const stack = useStack();
  const { remove } = useBasketActions();
  const { item, game, costCents, firstDrawDate, inFlight, earlierEntered, overlap } = line;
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
            disabled={locked}
            onPress={() => remove(item)}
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
      {earlierEntered && (
        <Notice
          tone="waiting"
          icon="copy-outline"
          text={t('basket.earlierEntered')}
          testID="earlier-entered"
        />
      )}
      {overlap && (
        <Notice
          silent
          tone="waiting"
          icon="copy-outline"
          text={t(`basket.overlap.${overlap}`)}
          testID="overlap"
        >
          <Action
            label={t('common.remove')}
            disabled={locked}
            onPress={() => remove(item)}
            testID="remove-overlap"
          />
        </Notice>
      )}
      <SlipChanges line={line} locked={locked} />
    </Tile>
  );
}

const styles = StyleSheet.create({ actions: { marginRight: -GAP.s, marginVertical: -GAP.xs } });
