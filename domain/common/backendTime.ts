// The backend's time on the wire.
import * as z from 'zod';

import { instantSchema } from './dates';

export const backendTimeSchema = z.object({ now: instantSchema });
