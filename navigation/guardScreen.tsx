// Puts every screen behind a crash guard whose way back leads to Home.
import { createNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CrashGuard } from '../components/frame/CrashGuard';
import type { StackRoutes } from '../hooks/routes';

export const rootNavigation = createNavigationContainerRef<StackRoutes>();

function toHome(): void {
  rootNavigation.resetRoot({ routes: [{ name: 'Tabs' }] });
}

export function guardScreen({ children }: { children: ReactElement }): ReactElement {
  return <CrashGuard onLeave={toHome}>{children}</CrashGuard>;
}
