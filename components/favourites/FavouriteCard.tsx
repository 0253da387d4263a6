// One favourite in the list, at today's cost.
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Favourite } from '../../domain/slips/favourite';
import { useStack } from '../../hooks/routes';
import { useFavouriteToday } from '../../hooks/useFavouriteToday';
import { useI18n } from '../../hooks/useI18n';
import { useGame, useGames } from '../../hooks/useOffer';
import { obstacleText } from '../../i18n/obstaclePhrases';
import { joinParts, slipOutline } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppButton, IconButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Notice } from '../common/messages';
import { SlipCard } from '../slips/SlipCard';

function BlockedNotice({ favourite }: { favourite: Favourite }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const stack = useStack();
  const { name, slip } = favourite;
  const game = useGame(slip.gameId);
  const text = obstacleText(i18n, slip, game, useGames());
  return (
    <Notice silent tone="error" text={text} testID="favourite-blocked">
      {game && (
        <AppButton
          label={t('replay.mend')}
          aria-label={t('common.named', { action: t('replay.mend'), name })}
          onPress={() => stack.navigate('Editor', { gameId: game.id, favourite })}
          testID="favourite-mend"
        />
      )}
    </Notice>
  );
}

export interface FavouriteCardProps {
  favourite: Favourite;
  onMore: (id: string) => void;
}

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  onMore,
}: FavouriteCardProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { id, name, slip } = favourite;
  const { game, costCents, problem, addToBasket } = useFavouriteToday(favourite);
  const named = (action: string): string => t('common.named', { action, name });
  return (
    <SlipCard
      play={slip}
      game={game}
      title={name}
      titleFirst
      notes={[
        joinParts([game?.name, slipOutline(i18n, slip, game)]),
        costCents !== slip.costCents &&
          t('favourites.wasPrice', { price: format.money(slip.costCents) }),
      ]}
      costCents={problem ? undefined : costCents}
      testID="favourite"
    >
      {problem && <BlockedNotice favourite={favourite} />}
      <Row gap="xs">
        <AppButton
          grow
          label={t('editor.add')}
          aria-label={named(t('editor.add'))}
          disabled={problem !== undefined}
          onPress={addToBasket}
          testID="favourite-add"
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={named(t('favourites.more'))}
          onPress={() => onMore(id)}
          style={styles.more}
          testID="favourite-more"
        />
      </Row>
    </SlipCard>
  );
});

const styles = StyleSheet.create({
  more: { marginRight: -SPACING.s },
});
