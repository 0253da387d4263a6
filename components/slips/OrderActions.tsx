// An order's two quiet buttons: save it as a favourite, and play it again at today's price.
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Slip } from '../../domain/slips/slip';
import { useI18n } from '../../hooks/useI18n';
import type { ReplayOffer } from '../../hooks/useReplay';
import { joinParts } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppButton } from '../common/buttons';
import { Row } from '../common/layout';
import { SaveFavouriteSheet } from '../favourites/SaveFavouriteSheet';

export function OrderActions({ costCents, newSlip, playAgain }: ReplayOffer): ReactElement {
  const { t, format } = useI18n();
  const [kept, setKept] = useState<Slip>();
  return (
    <Row wrap>
      <AppButton
        grow
        icon="star-outline"
        label={t('replay.keep')}
        onPress={() => setKept(newSlip())}
        style={styles.button}
        testID="save-favourite"
      />
      <AppButton
        grow
        label={joinParts([t('replay.again'), costCents !== undefined && format.money(costCents)])}
        onPress={playAgain}
        style={styles.button}
        testID="play-again"
      />
      {kept && <SaveFavouriteSheet slip={kept} onClose={() => setKept(undefined)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.s },
});
