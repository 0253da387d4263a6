// Where the player's handovers stand, at the top of the basket.
import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import { useHandover } from '../../stores/appStores';
import { Action } from '../common/buttons';
import { Notice } from '../common/messages';
import { EndingNotice } from './EndingNotice';
import { UnsettledCard } from './UnsettledCard';

export function HandoverStanding(): ReactElement {
  const { t } = useWording();
  const { records, waits, failure, visit, dismiss } = useHandover();
  return (
    <>
      {failure && (
        <Notice
          tone="wrong"
          text={t(`handover.failure.${failure.reason}`)}
          testID="handover-failure"
        >
          {failure.reason === 'browser' && (
            <Action
              label={t('handover.openWebsite')}
              onPress={() => visit(failure.url)}
              testID="open-website"
            />
          )}
        </Notice>
      )}
      {records.map((record) => {
        const { key, id, ending } = record;
        if (ending)
          return <EndingNotice key={key} ending={ending} onDismiss={() => dismiss(key)} />;
        const neverOpened = !id || (failure?.reason === 'browser' && !waits[key]);
        return neverOpened ? null : <UnsettledCard key={key} record={record} />;
      })}
    </>
  );
}
