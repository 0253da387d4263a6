// One slip in the basket, with whatever has changed since it was added.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useBasketActions } from '../../hooks/useBasketActions';
import { useI18n } from '../../hooks/useI18n';
import { joinParts, slipOutline, termPhrase } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppButton, IconButton } from '../common/buttons';
import { Row, AppCard } from '../common/layout';
import { Notice, Pill } from '../common/messages';
import { GameLine } from '../numbers/GameLine';
import { PlayedNumbers } from '../numbers/PlayedNumbers';
import { SlipChanges, type BasketLineProps } from './SlipChanges';

const PANELS_SHOWN = 2;

export function BasketCard({ line, locked }: BasketLineProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const stack = useStack();
  const { remove } = useBasketActions();
  const { item, game, costCents, firstDrawDate, inFlight, earlierEntered, overlap } = line;
  const { slip } = item;
  const name = game?.name ?? slip.gameId;
  const notes = [slipOutline(i18n, slip, game), termPhrase(i18n, slip, game, firstDrawDate)];
  return (
    <AppCard testID="basket-item">
      <GameLine
        game={game}
        title={name}
        notes={slip.annual ? notes : [joinParts(notes)]}
        end={<AppText weight="bold">{format.money(costCents)}</AppText>}
      />
      <PlayedNumbers play={slip} kind={game?.kind} maxPanels={PANELS_SHOWN}>
        <Row gap="none" style={styles.actions}>
          <IconButton
            icon="create-outline"
            tone="quiet"
            label={t('common.named', { action: t('common.edit'), name })}
            onPress={() => stack.navigate('Editor', { gameId: slip.gameId, item })}
            testID="basket-edit"
          />
          <IconButton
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
          <AppButton
            label={t('common.remove')}
            disabled={locked}
            onPress={() => remove(item)}
            testID="remove-overlap"
          />
        </Notice>
      )}
      <SlipChanges line={line} locked={locked} />
    </AppCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -SPACING.s, marginVertical: -SPACING.xs },
});
