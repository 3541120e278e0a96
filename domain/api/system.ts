import * as z from 'zod';
import { pointSchema } from '../fields';
import type { Api } from './endpoint';

const serverConfigSchema = z.object({
  version: z.string(),
  country: z.string(),
  currency: z.string(),
  publicUrl: z.string().nullable(),
  operatorContact: z.string().nullable(),
  googleClientId: z.string().nullable().describe("The browser build's"),
  sendsMail: z.boolean(),
  demoCentre: pointSchema
    .nullable()
    .describe('Set by the demo, which opens there wherever the viewer is'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const systemApi = {
  checkHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server is up',
    access: 'anyone',
  },
  getConfig: {
    method: 'get',
    path: '/config',
    summary: 'Read what a client needs to know about this deployment',
    access: 'anyone',
    response: serverConfigSchema,
  },
  getOpenApi: {
    method: 'get',
    path: '/openapi.json',
    summary: 'Read this description of the API',
    access: 'anyone',
    produces: 'application/json',
  },
} as const satisfies Api;
