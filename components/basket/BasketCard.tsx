// One slip in the basket, with whatever has changed since it was added.
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useBasketActions } from '../../hooks/useBasketActions';
import { useI18n } from '../../hooks/useI18n';
import { joinParts, slipOutline, termPhrase } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppButton, IconButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Notice, Pill } from '../common/messages';
import { SaveFavouriteSheet } from '../favourites/SaveFavouriteSheet';
import { SlipCard } from '../slips/SlipCard';
import { SlipChanges, type BasketLineProps } from './SlipChanges';

export function BasketCard({ line, locked }: BasketLineProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const stack = useStack();
  const { remove } = useBasketActions();
  const [keeping, setKeeping] = useState(false);
  const { item, game, costCents, firstDrawDate, inFlight, earlierEntered, overlap } = line;
  const { slip } = item;
  const name = game?.name ?? slip.gameId;
  const named = (action: string): string => t('common.named', { action, name });
  const notes = [slipOutline(i18n, slip, game), termPhrase(i18n, slip, game, firstDrawDate)];
  return (
    <SlipCard
      play={slip}
      game={game}
      title={name}
      notes={slip.annual ? notes : [joinParts(notes)]}
      costCents={costCents}
      testID="basket-item"
    >
      <Row gap="none" style={styles.actions}>
        <AppButton
          kind="link"
          icon="star-outline"
          label={t('replay.keep')}
          aria-label={named(t('replay.keep'))}
          onPress={() => setKeeping(true)}
          style={styles.keep}
          testID="basket-favourite"
        />
        <IconButton
          icon="create-outline"
          tone="quiet"
          label={named(t('common.edit'))}
          onPress={() => stack.navigate('Editor', { gameId: slip.gameId, item })}
          testID="basket-edit"
        />
        <IconButton
          icon="trash-outline"
          tone="quiet"
          label={named(t('common.remove'))}
          disabled={locked}
          onPress={() => remove(item)}
          testID="basket-remove"
        />
      </Row>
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
      {keeping && (
        <SaveFavouriteSheet slip={{ ...slip, costCents }} onClose={() => setKeeping(false)} />
      )}
    </SlipCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -SPACING.s, marginTop: -SPACING.s, marginBottom: -SPACING.xs },
  keep: { marginRight: 'auto', flexShrink: 1 },
});
