// One favourite in the list, at today's cost.
import { memo, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type ViewStyle } from 'react-native';

import type { Favourite } from '../../domain/favourite';
import { useFavouriteToday } from '../../hooks/useFavouriteToday';
import { useWording } from '../../hooks/useWording';
import { joined, slipOutline } from '../../i18n/phrases';
import { GAP, TARGET } from '../../theme/tokens';
import { Action, GlyphAction } from '../common/buttons';
import { Glyph } from '../common/Glyph';
import { Row, Tile } from '../common/layout';
import { Notice } from '../common/messages';
import { Txt } from '../common/Txt';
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
  const wording = useWording();
  const { t, format } = wording;
  const { id, name, slip } = favourite;
  const { game, costCents, problem, addToBasket } = useFavouriteToday(favourite);
  const named = (action: string): string => t('common.named', { action, name });
  return (
    <Tile style={styles.card} testID="favourite">
      <GameLine
        kind={game?.kind}
        title={name}
        notes={[
          joined([game?.name, slipOutline(wording, slip, game)]),
          costCents !== slip.costCents &&
            t('favourites.wasPrice', { price: format.money(slip.costCents) }),
        ]}
        end={!problem && <Txt weight="bold">{format.money(costCents)}</Txt>}
      />
      {problem && <Notice silent tone="wrong" text={t(`problem.${problem}`)} />}
      <Row gap="xs">
        {/* Screen readers and keyboards reorder with the menu's Move up and Move down. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={drag}
          style={styles.grip}
          testID="favourite-grip"
        >
          <Glyph name="reorder-three-outline" tone="quiet" />
        </Pressable>
        <Action
          grow
          label={t('editor.add')}
          aria-label={named(t('editor.add'))}
          disabled={problem !== undefined}
          onPress={addToBasket}
          testID="favourite-add"
        />
        <GlyphAction
          icon="ellipsis-horizontal"
          label={named(t('favourites.more'))}
          onPress={() => onMore(id)}
          style={styles.more}
          testID="favourite-more"
        />
      </Row>
    </Tile>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  more: { marginRight: -GAP.s },
  grip: {
    width: TARGET.least,
    height: TARGET.least,
    marginLeft: -2,
    alignItems: 'center',
    justifyContent: 'center',
    ...(Platform.OS === 'web' && ({ touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle)),
  },
});
