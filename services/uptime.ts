// A clock that nobody can set. It may stand still while the phone sleeps.
export function uptime(): number {
  return performance.now();
}
