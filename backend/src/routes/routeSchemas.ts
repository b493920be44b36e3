import { z } from 'zod';

export const testParamsSchema = z.object({ id: z.guid() });

export const NO_CONTENT = { 204: z.null().describe('Done') };
