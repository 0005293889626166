import { Type } from '@sinclair/typebox';

import type { ServerContext } from '../context';

import type { App } from './app';

export const registerHealthRoute = (app: App, { stores }: ServerContext): void => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: Type.Object({ status: Type.String() }) }
      }
    },
    async () => {
      await stores.checkHealth();
      return { status: 'ok' };
    }
  );
};
