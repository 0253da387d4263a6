// The answer of `GET /time`.
import * as z from 'zod';

import { instantSchema } from './dates';

export const backendTimeSchema = z.object({ now: instantSchema });
