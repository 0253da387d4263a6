// The games side by side, in one line unless the text is enlarged.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Game } from '../../domain/games/game';
import { useI18n } from '../../hooks/useI18n';
import { RADIUS, PALETTE, TOUCH_TARGET } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

export interface GameChooserProps {
  games: readonly Game[];
  chosenId: string;
  onChoose: (gameId: string) => void;
}

export function GameChooser({ games, chosenId, onChoose }: GameChooserProps): ReactElement {
  const { t } = useI18n();
  return (
    <Row wrap gap="none" role="radiogroup" aria-label={t('results.game')} style={styles.group}>
      {games.map(({ id, name }) => (
        <AppPressable
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          onPress={() => onChoose(id)}
          style={[styles.game, id === chosenId && styles.chosen]}
          testID={`results-${id}`}
        >
          <AppText size="small" weight="medium" align="center">
            {name}
          </AppText>
        </AppPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {
    alignItems: 'stretch',
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    backgroundColor: PALETTE.input,
  },
  game: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET.least,
    minHeight: TOUCH_TARGET.least,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    // Neighbours share a border's width, so that four games fit a 320 px screen.
    marginHorizontal: -2,
  },
  chosen: { borderColor: PALETTE.link, backgroundColor: PALETTE.page },
});
