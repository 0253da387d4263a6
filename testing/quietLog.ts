// Tests cause failures on purpose, so the app's log stays out of their output. Other warnings show.
import { LOG_PREFIX } from '../services/log';

const { warn } = console;
console.warn = (...args) => String(args[0]).startsWith(LOG_PREFIX) || warn(...args);
