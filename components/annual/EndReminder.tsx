// On a saved ticket's screen: the switch for a notification before it ends.
import { useEffect, type ReactElement } from 'react';

import { planEndReminders } from '../../domain/orders/endReminders';
import { isRunning } from '../../domain/orders/orderWatch';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useGames } from '../../hooks/useOffer';
import { useChecks, useReminders } from '../../stores/appStores';
import { EndReminderSwitch } from './EndReminderSwitch';

export function EndReminder({ orderNumber }: { orderNumber: string }): ReactElement | null {
  const { t, format } = useI18n();
  const saved = useChecks((state) => state.watched).filter(isRunning);
  const { permission, sync } = useReminders();
  const planned = planEndReminders(saved, useGames(), useNow()).find(
    (reminder) => reminder.orderNumber === orderNumber
  );
  useEffect(() => void sync(), [sync]);
  if (!planned || permission === 'unsupported') return null;
  return (
    <EndReminderSwitch
      gameId={planned.gameId}
      label={t('reminders.endSwitch')}
      note={
        permission === 'denied'
          ? t('reminders.denied')
          : t('reminders.endOn', { date: format.date(planned.date) })
      }
    />
  );
}
