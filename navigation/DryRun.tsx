// Renders its children once and throws the result away. That loads their modules and fills the
// caches of texts and styles. Nothing is mounted, so no effect runs and nothing can be seen or heard.
import { Suspense, use, useEffect, type ReactElement, type ReactNode } from 'react';

import { CrashGuard } from '../components/frame/CrashGuard';

const NEVER = new Promise<never>(() => undefined);

/** React mounts no part of a boundary in which something still waits. */
function WaitsForever(): never {
  return use(NEVER);
}

function Done({ onDone }: { onDone: () => void }): null {
  useEffect(onDone, [onDone]);
  return null;
}

export interface DryRunProps {
  onDone: () => void;
  children: ReactNode;
}

export function DryRun({ onDone, children }: DryRunProps): ReactElement {
  return (
    <Suspense fallback={<Done onDone={onDone} />}>
      <CrashGuard onLeave={onDone}>{children}</CrashGuard>
      <WaitsForever />
    </Suspense>
  );
}
