// The basket's total and its way to the website.
import type { ReactElement } from 'react';

import { sumOf } from '../../domain/counting';
import { useBasketActions } from '../../hooks/useBasketActions';
import type { BasketLine } from '../../hooks/useBasketLines';
import { useSpoken } from '../../hooks/useSpoken';
import { useWording } from '../../hooks/useWording';
import { useDevice, useHandover } from '../../stores/appStores';
import { Action } from '../common/buttons';
import { Row } from '../common/layout';
import { Note, Txt } from '../common/Txt';

export interface BasketFooterProps {
  lines: readonly BasketLine[];
  /** What came of the tap shows at the top of the basket. */
  onSent: () => void;
}

export function BasketFooter({ lines, onSent }: BasketFooterProps): ReactElement {
  const { t, format } = useWording();
  const { handOver } = useBasketActions();
  const online = useDevice((state) => state.online);
  const progress = useHandover((state) => state.progress);
  const free = lines.filter((line) => !line.held);
  // While some slips are held back, the total is that of the ones that the button would send.
  const counted = free.length > 0 ? free : lines;
  const status = progress && t(`handover.progress.${progress}`);
  const spoken = useSpoken(status);
  return (
    <>
      <Row spread>
        <Note mostScale={1.5} {...spoken}>
          {status ?? t('slip.slips', { count: counted.length })}
        </Note>
        <Txt size="title" weight="bold" testID="basket-total">
          {format.money(sumOf(counted, (line) => line.costCents))}
        </Txt>
      </Row>
      <Action
        kind="main"
        icon={online ? 'open-outline' : 'cloud-offline-outline'}
        label={t('basket.handOver')}
        disabled={!online || progress !== undefined || free.length === 0}
        aria-busy={progress !== undefined}
        onPress={() => handOver().then(onSent)}
        testID="hand-over"
      />
    </>
  );
}
