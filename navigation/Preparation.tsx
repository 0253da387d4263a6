// Prepares the heavier screens while the app is idle, one at a time and the likeliest first. Each is
// a transition, so React works in short slices and lets a tap go first.
import {
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Game } from '../domain/games/game';
import { useStack, type RouteProps, type StackRoutes, type TabRoutes } from '../hooks/routes';
import { useGames } from '../hooks/useOffer';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { HowToPlayScreen } from '../screens/games/HowToPlayScreen';
import { AccountScreen } from '../screens/home/AccountScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { OperatorInfoScreen } from '../screens/settings/OperatorInfoScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsOverviewScreen } from '../screens/settings/SettingsOverviewScreen';
import { HistoryScreen, readHistoryAhead } from '../screens/winCheck/HistoryScreen';
import { WinCheckScreen } from '../screens/winCheck/WinCheckScreen';
import { whenIdle } from '../services/idle';
import { useReminders } from '../stores/appStores';
import { DryRun } from './DryRun';

interface UnroutedProps<Name extends keyof StackRoutes> {
  screen: ComponentType<RouteProps<Name>>;
  params: StackRoutes[Name];
}

function Unrouted<Name extends keyof StackRoutes>({
  screen: Screen,
  params,
}: UnroutedProps<Name>): ReactElement {
  const props = { route: { params }, navigation: useStack() } as unknown as RouteProps<Name>;
  return <Screen {...props} />;
}

function editorOf({ id }: Game): ReactElement {
  return <Unrouted<'Editor'> key={id} screen={EditorScreen} params={{ gameId: id }} />;
}

interface Step {
  /** Is mounted out of sight, and stays. */
  tab?: keyof TabRoutes;
  /** Gets a dry run. */
  screen?: (games: Game[]) => ReactNode;
  read?: () => void;
}

const STEPS: Step[] = [
  { screen: ([first]) => editorOf(first) },
  { tab: 'Games' },
  { tab: 'Basket' },
  { tab: 'Favourites' },
  { screen: () => <Unrouted<'Results'> screen={ResultsScreen} params={undefined} /> },
  { screen: () => <WinCheckScreen /> },
  { screen: (games) => games.slice(1).map(editorOf) },
  { read: () => readHistoryAhead() },
  {
    screen: ([{ id }]) => (
      <Unrouted<'HowToPlay'> screen={HowToPlayScreen} params={{ gameId: id }} />
    ),
  },
  { screen: () => <Unrouted<'Settings'> screen={SettingsOverviewScreen} params={undefined} /> },
  { screen: () => <AccountScreen /> },
  { read: () => void useReminders.getState().sync() },
  { screen: () => <RemindersScreen /> },
  { screen: () => <OperatorInfoScreen /> },
  { screen: () => <HistoryScreen /> },
];

export interface PreparationProps {
  onTab: (tab: keyof TabRoutes) => void;
}

export function Preparation({ onTab }: PreparationProps): ReactElement | null {
  const games = useGames();
  const [done, setDone] = useState(0);
  const [started, setStarted] = useState(0);
  const step = games.length > 0 && STEPS.at(done);

  useEffect(() => {
    if (!step) return undefined;
    return whenIdle(() =>
      startTransition(() => {
        setStarted(done + 1);
        step.read?.();
        if (step.tab) onTab(step.tab);
      })
    );
  }, [step, done, onTab]);

  if (!step || started === done) return null;
  return <DryRun onDone={() => setDone(started)}>{step.screen?.(games)}</DryRun>;
}
