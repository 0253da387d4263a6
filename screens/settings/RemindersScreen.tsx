// A reminder per game with its lead time, and one before an annual ticket's end.
import { useEffect, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { EndReminderSwitch } from '../../components/annual/EndReminderSwitch';
import { Note } from '../../components/common/AppText';
import { AppButton } from '../../components/common/buttons';
import { Chip, ChipGroup } from '../../components/common/Chip';
import { AppCard } from '../../components/common/layout';
import { FeedState } from '../../components/common/loadStates';
import { Notice } from '../../components/common/messages';
import { Page } from '../../components/common/Page';
import { SwitchRow } from '../../components/common/rows';
import { LEAD_MINUTES, reminderFor } from '../../domain/content/reminders';
import type { Game } from '../../domain/games/game';
import { isOpen } from '../../domain/slips/term';
import { useI18n } from '../../hooks/useI18n';
import { useGames } from '../../hooks/useOffer';
import { onForeground } from '../../services/deviceEvents';
import { isBlocked } from '../../services/reminders/reminderService';
import { useClock, useContent, usePreferences, useReminders } from '../../stores/appStores';
import { drawFeedsOf, drawsOf, FEEDS } from '../../stores/contentStore';

/** Android 12 brought the exact-alarm setting. */
const HAS_EXACT_SETTING = Platform.OS === 'android' && Platform.Version >= 31;

interface GameReminderProps {
  game: Game;
  blocked: boolean;
  alsoAnnual: boolean;
}

/** The switch is on only while a reminder will really come. */
function GameReminder({ game, blocked, alsoAnnual }: GameReminderProps): ReactElement {
  const { t } = useI18n();
  const { id, name } = game;
  const { enabled, leadMin } = reminderFor(
    usePreferences((state) => state.reminders),
    id
  );
  const choose = useReminders((state) => state.choose);
  const comes = useReminders(
    ({ permission, unscheduled }) => permission === 'granted' && !unscheduled.includes(id)
  );
  const now = useClock((state) => state.now);
  const hasDraws = useContent((state) => drawsOf(state, game).some((draw) => isOpen(draw, now())));
  const on = enabled && comes;
  const lacksDraws = !on && !hasDraws;
  const annualNote = alsoAnnual ? t('reminders.alsoAnnual') : undefined;
  return (
    <AppCard>
      <SwitchRow
        label={name}
        note={lacksDraws ? t('reminders.noDraws') : annualNote}
        on={on}
        disabled={blocked || lacksDraws}
        onPress={() => choose(id, { enabled: !on })}
        testID={`reminder-${id}`}
      />
      {on && (
        <ChipGroup label={t('reminders.lead', { game: name })}>
          {LEAD_MINUTES.map((count) => (
            <Chip
              key={count}
              grow
              label={t('reminders.minutes', { count })}
              chosen={count === leadMin}
              onPress={() => choose(id, { leadMin: count })}
              testID={`lead-${id}-${count}`}
            />
          ))}
        </ChipGroup>
      )}
    </AppCard>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useI18n();
  const games = useGames();
  const settings = usePreferences((state) => state.reminders);
  const permission = useReminders((state) => state.permission);
  const failed = useReminders((state) => state.failed);
  const sync = useReminders((state) => state.sync);
  const blocked = isBlocked(permission);
  useEffect(() => {
    void sync();
    return onForeground(sync);
  }, [sync]);
  return (
    <Page title={t('reminders.title')}>
      <Note>{t('reminders.text')}</Note>
      {blocked && (
        <Notice tone="waiting" icon="notifications-off-outline" text={t(`reminders.${permission}`)}>
          {permission === 'denied' && (
            <AppButton
              kind="link"
              label={t('common.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {failed && (
        <Notice tone="error" text={t('reminders.failed')}>
          <AppButton kind="link" label={t('common.retry')} onPress={() => sync()} />
        </Notice>
      )}
      <FeedState feed={FEEDS.games} also={drawFeedsOf(games)}>
        {games
          .filter(({ annual }) => !annual)
          .map((game) => (
            <GameReminder
              key={game.id}
              game={game}
              blocked={blocked}
              alsoAnnual={games.some(({ annual }) => annual?.drawsOf === game.id)}
            />
          ))}
        {games
          .filter(({ annual }) => annual)
          .map(({ id, name }) => (
            <EndReminderSwitch key={id} gameId={id} label={name} note={t('reminders.endNote')} />
          ))}
      </FeedState>
      {HAS_EXACT_SETTING && settings.some(({ enabled }) => enabled) && (
        <Notice silent tone="quiet" text={t('reminders.exact')}>
          <AppButton
            kind="link"
            label={t('common.openSettings')}
            onPress={() =>
              Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
                Linking.openSettings()
              )
            }
          />
        </Notice>
      )}
    </Page>
  );
}
