// The games side by side, in one line unless the text is enlarged.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Game } from '../../domain/game';
import { useWording } from '../../hooks/useWording';
import { CORNER, INK, TARGET } from '../../theme/tokens';
import { Row } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Txt } from '../common/Txt';

export interface GameChooserProps {
  games: readonly Game[];
  chosenId: string;
  onChoose: (gameId: string) => void;
}

export function GameChooser({ games, chosenId, onChoose }: GameChooserProps): ReactElement {
  const { t } = useWording();
  return (
    <Row wrap gap="none" role="radiogroup" aria-label={t('results.game')} style={styles.group}>
      {games.map(({ id, name }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          onPress={() => onChoose(id)}
          style={[styles.game, id === chosenId && styles.chosen]}
          testID={`results-${id}`}
        >
          <Txt size="small" weight="medium" align="center">
            {name}
          </Txt>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {
    alignItems: 'stretch',
    paddingHorizontal: 2,
    borderRadius: CORNER.control,
    backgroundColor: INK.input,
  },
  game: {
    flexGrow: 1,
    minWidth: TARGET.least,
    minHeight: TARGET.least,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: 'transparent',
    // Neighbours share a border's width, so that four games fit a 320 px screen.
    marginHorizontal: -2,
  },
  chosen: { borderColor: INK.link, backgroundColor: INK.page },
});
