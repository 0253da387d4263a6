// The app's one logger. It takes no free text and never writes an error's message, since either
// could quote an order number, a token, a handover id or played numbers.

/** What failed. */
export type FailureEvent =
  | `backend.${'feed' | 'time' | 'checkReceipt' | 'createHandover' | 'askHandover'}`
  | `storage.${'read' | 'write' | 'wipe'}`
  | 'browser.open'
  | 'reminders.sync'
  | 'screen.render';

export const LOG_PREFIX = '[app]';

/** A stack frame, as Hermes and Chromium write it, or as Safari and Firefox do. */
const FRAME = /^\s+at |^[\w$./<]*@\S+:\d+:\d+$/;
const MAX_FRAMES = 8;
const MAX_ISSUES = 5;
const MAX_CAUSES = 3;

interface ErrorFields {
  name?: unknown;
  code?: unknown;
  status?: unknown;
  message?: unknown;
  stack?: unknown;
  cause?: unknown;
  /** Of a failed zod check. */
  issues?: unknown;
}

/** Names and codes are short words. Anything with a digit in it could be the player's data. */
function asWord(value: unknown): string | undefined {
  return typeof value === 'string' && /^[a-z_]{1,32}$/i.test(value) ? value : undefined;
}

function framesOf({ stack, message }: ErrorFields): string[] | undefined {
  if (typeof stack !== 'string') return undefined;
  const lines = stack.replace(String(message), '').split('\n');
  return lines.filter((line) => FRAME.test(line)).slice(0, MAX_FRAMES);
}

function describeIssue({ path, code }: { path?: unknown[]; code?: unknown }): string {
  return `${path?.map((key) => asWord(key) ?? '*').join('.')}: ${asWord(code)}`;
}

function describe(error: unknown, causesLeft: number): object | undefined {
  if (typeof error !== 'object' || error === null || causesLeft < 0) return undefined;
  const { name, code, status, issues, cause }: ErrorFields = error;
  return {
    name: asWord(name),
    code: asWord(code),
    status: typeof status === 'number' && status >= 100 && status < 600 ? status : undefined,
    issues: Array.isArray(issues) ? issues.slice(0, MAX_ISSUES).map(describeIssue) : undefined,
    frames: framesOf(error),
    cause: describe(cause, causesLeft - 1),
  };
}

/** Writes the error's name, code, HTTP status, invalid fields and frames, and those of its causes. */
export function logFailure(event: FailureEvent, error: unknown): void {
  console.warn(`${LOG_PREFIX} ${event} failed`, JSON.stringify(describe(error, MAX_CAUSES) ?? {}));
}
