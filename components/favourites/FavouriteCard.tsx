// One favourite in the list, at today's cost.
import { memo, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type ViewStyle } from 'react-native';

import type { Favourite } from '../../domain/slips/favourite';
import { useFavouriteToday } from '../../hooks/useFavouriteToday';
import { useI18n } from '../../hooks/useI18n';
import { joinParts, slipOutline } from '../../i18n/phrases';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { AppButton, IconButton } from '../common/buttons';
import { Row, AppCard } from '../common/layout';
import { Notice } from '../common/messages';
import { GameLine } from '../numbers/GameLine';

export interface FavouriteCardProps {
  favourite: Favourite;
  drag: () => void;
  onMore: (id: string) => void;
}

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  drag,
  onMore,
}: FavouriteCardProps): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { id, name, slip } = favourite;
  const { game, costCents, problem, addToBasket } = useFavouriteToday(favourite);
  const named = (action: string): string => t('common.named', { action, name });
  return (
    <AppCard style={styles.card} testID="favourite">
      <GameLine
        game={game}
        title={name}
        notes={[
          joinParts([game?.name, slipOutline(i18n, slip, game)]),
          costCents !== slip.costCents &&
            t('favourites.wasPrice', { price: format.money(slip.costCents) }),
        ]}
        end={!problem && <AppText weight="bold">{format.money(costCents)}</AppText>}
      />
      {problem && <Notice silent tone="error" text={t(`problem.${problem}`)} />}
      <Row gap="xs">
        {/* Screen readers and keyboards reorder with the menu's Move up and Move down. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={drag}
          style={styles.grip}
          testID="favourite-grip"
        >
          <AppIcon name="reorder-three-outline" tone="quiet" />
        </Pressable>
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
    </AppCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  more: { marginRight: -SPACING.s },
  grip: {
    width: TOUCH_TARGET.least,
    height: TOUCH_TARGET.least,
    marginLeft: -2,
    alignItems: 'center',
    justifyContent: 'center',
    ...(Platform.OS === 'web' && ({ touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle)),
  },
});
