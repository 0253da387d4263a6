// The body of every error that the backend answers with.
import * as z from 'zod';

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
