// The total of what the button sends, and beside it why the button cannot act.
import type { ReactElement } from 'react';

import type { BasketView } from '../../domain/basket/basketView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { useHandover } from '../../stores/appStores';
import { Note, AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Row } from '../common/layout';

const ICONS = {
  send: 'open-outline',
  busy: 'open-outline',
  review: 'arrow-up-outline',
  offline: 'cloud-offline-outline',
  held: 'time-outline',
} as const;

export interface BasketFooterProps {
  view: BasketView;
  onPress: () => unknown;
}

export function BasketFooter({ view, onPress }: BasketFooterProps): ReactElement {
  const { t, format } = useI18n();
  const { action, items, lines, totalCents } = view;
  const progress = useHandover((state) => state.progress);
  const reason = action !== 'send' && action !== 'busy' && t(`basket.reason.${action}`);
  const status = progress && t(`handover.progress.${progress}`);
  const spoken = useAnnouncement(status);
  const [some, all] = [items.length, lines.length].map(format.count);
  const counted = t(some === all ? 'slip.slips' : 'basket.someOf', {
    some,
    all,
    count: lines.length,
  });
  return (
    <>
      {reason && (
        <Note tone="waiting" maxFontScale={1.3} testID="basket-status">
          {reason}
        </Note>
      )}
      <Row spread>
        <Note maxFontScale={1.5} {...spoken}>
          {status ?? counted}
        </Note>
        <AppText size="title" weight="bold" testID="basket-total">
          {format.money(totalCents)}
        </AppText>
      </Row>
      <AppButton
        kind="main"
        icon={ICONS[action]}
        label={t(action === 'review' ? 'basket.reviewChanges' : 'basket.handOver')}
        disabled={action !== 'send' && action !== 'review'}
        aria-busy={action === 'busy'}
        onPress={onPress}
        testID="hand-over"
      />
    </>
  );
}
