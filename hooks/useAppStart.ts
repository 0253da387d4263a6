// Starts the app, and keeps its content, handovers, orders and reminders current while it runs.
import { useDeferredValue, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { MINUTE_MS } from '../domain/common/dates';
import type { Language } from '../domain/common/language';
import type { RefreshScope } from '../domain/orders/orderWatch';
import { translator } from '../i18n/i18n';
import { onConnection, onForeground, onFrontChange } from '../services/deviceEvents';
import { claimStorage } from '../services/soleWindow';
import { stores } from '../stores/appStores';
import { loadTypefaces } from '../theme/fonts';

const REFRESH_EVERY_MS = 5 * MINUTE_MS;

export type AppPhase = 'starting' | 'ready' | 'elsewhere';

function speak({ language }: { language: Language }): void {
  if (translator.language !== language) void translator.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

function keepCurrent(): () => void {
  const { basket, checks, clock, content, device, handover, preferences, reminders } = stores;
  const refresh = (scope: RefreshScope): void => {
    void handover.getState().refreshOffer();
    if (device.getState().online) void checks.getState().refresh(scope);
  };
  const syncReminders = (always: boolean): void => {
    if (preferences.getState().reminders.length > 0) void reminders.getState().sync({ always });
  };
  const lookAgain = (): void => {
    void handover.getState().settle();
    refresh('retry');
    syncReminders(true);
  };
  clock.getState().setInFront(AppState.currentState !== 'background');
  void basket.getState().load();
  lookAgain();
  const timer = setInterval(
    () => AppState.currentState === 'active' && refresh('due'),
    REFRESH_EVERY_MS
  );
  const stops = [
    () => clearInterval(timer),
    onFrontChange(clock.getState().setInFront),
    onForeground(lookAgain),
    onConnection((online) => {
      const regained = online && !device.getState().online;
      device.setState({ online });
      if (regained) lookAgain();
    }),
    // The clock was corrected. Feeds, order checks and reminders all depend on it.
    clock.subscribe(() => {
      void content.getState().refreshAll();
      void checks.getState().refresh();
      syncReminders(false);
    }),
    preferences.subscribe(speak),
    preferences.subscribe(() => syncReminders(false)),
    content.subscribe(() => syncReminders(false)),
    checks.subscribe((now, before) => now.watched !== before.watched && syncReminders(false)),
  ];
  return () => stops.forEach((stop) => stop());
}

export function useAppStart(): AppPhase {
  const [phase, setPhase] = useState<AppPhase>('starting');

  useEffect(() => {
    async function start(): Promise<void> {
      if (!(await claimStorage(() => setPhase('elsewhere')))) return;
      await Promise.all([stores.start(), loadTypefaces()]);
      speak(stores.preferences.getState());
      setPhase((before) => (before === 'starting' ? 'ready' : before));
    }
    void start();
  }, []);

  // The network waits until the first screen has been drawn.
  const drawn = useDeferredValue(phase) === 'ready';
  useEffect(() => (drawn ? keepCurrent() : undefined), [drawn]);
  return phase;
}
