// The win check's two ways in: Scan and Enter number.
import { useState, type ReactElement } from 'react';

import { Chip, ChipGroup } from '../../components/common/Chip';
import { CARD_STYLE } from '../../components/common/layout';
import { OfflineNotice } from '../../components/common/loadStates';
import { Page } from '../../components/common/Page';
import { LinkRow } from '../../components/common/rows';
import { FooterNotice } from '../../components/help/FooterNotice';
import { OrderNumberForm } from '../../components/receipt/OrderNumberForm';
import { ReceiptScanner } from '../../components/receipt/ReceiptScanner';
import type { CheckSource } from '../../domain/orders/receipt';
import { useStack } from '../../hooks/routes';
import { useI18n } from '../../hooks/useI18n';
import { useDevice } from '../../stores/appStores';

export function WinCheckScreen(): ReactElement {
  const { t } = useI18n();
  const stack = useStack();
  const online = useDevice((state) => state.online);
  const [source, setSource] = useState<CheckSource>('scan');
  const check = (orderNumber: string): void => stack.navigate('Receipt', { orderNumber, source });
  return (
    <Page title={t('check.title')}>
      <ChipGroup role="tablist" label={t('check.title')}>
        <Chip
          grow
          role="tab"
          label={t('check.scan')}
          chosen={source === 'scan'}
          onPress={() => setSource('scan')}
          testID="check-scan"
        />
        <Chip
          grow
          role="tab"
          label={t('check.enter')}
          chosen={source === 'manual'}
          onPress={() => setSource('manual')}
          testID="check-manual"
        />
      </ChipGroup>
      {!online && <OfflineNotice text={t('check.offlineText')} />}
      {source === 'manual' && <OrderNumberForm disabled={!online} onNumber={check} />}
      {source === 'scan' && online && (
        <ReceiptScanner onNumber={check} onEnterNumber={() => setSource('manual')} />
      )}
      <LinkRow
        label={t('check.history')}
        onPress={() => stack.navigate('History')}
        style={CARD_STYLE}
        testID="open-history"
      />
      <FooterNotice />
    </Page>
  );
}
