import type { systemApi } from '#domain/api/system';
import { perServer } from '../../platform/context';
import { version } from '../../platform/package-files';
import type { Routes } from '../route';
import { describeApi } from './openapi';

const openApiText = perServer(() => JSON.stringify(describeApi()));

export const systemRoutes: Routes<typeof systemApi> = {
  checkHealth() {},

  getConfig: ({ context: { settings, demoCentre } }) => ({
    version,
    country: settings.COUNTRY,
    currency: settings.CURRENCY,
    publicUrl: settings.PUBLIC_URL ?? null,
    operatorContact: settings.OPERATOR_CONTACT ?? null,
    googleClientId: settings.GOOGLE_CLIENT_IDS[0] ?? null,
    sendsMail: settings.SMTP_URL !== undefined,
    demoCentre: demoCentre ?? null,
  }),

  getOpenApi: ({ context }) => ({ body: openApiText(context) }),
};
