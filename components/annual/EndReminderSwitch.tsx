// Switches the notification before the end of every saved annual ticket of one game.
import type { ReactElement } from 'react';

import { reminderFor } from '../../domain/content/reminders';
import { isBlocked } from '../../services/reminders/reminderService';
import { usePreferences, useReminders } from '../../stores/appStores';
import { AppCard } from '../common/layout';
import { SwitchRow } from '../common/rows';

export interface EndReminderSwitchProps {
  gameId: string;
  label: string;
  note: string;
}

export function EndReminderSwitch({ gameId, ...texts }: EndReminderSwitchProps): ReactElement {
  const enabled = usePreferences((state) => reminderFor(state.reminders, gameId).enabled);
  const permission = useReminders((state) => state.permission);
  const failed = useReminders((state) => state.failed);
  const choose = useReminders((state) => state.choose);
  const on = enabled && permission === 'granted' && !failed;
  return (
    <AppCard>
      <SwitchRow
        {...texts}
        on={on}
        disabled={isBlocked(permission)}
        onPress={() => choose(gameId, { enabled: !on })}
        testID={`end-reminder-${gameId}`}
      />
    </AppCard>
  );
}
