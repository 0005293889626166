import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startTestServer } from './startTestServer';

const writeOpenApi = async () => {
  const server = await startTestServer({ storeKind: 'memory', contentDirectory: null });
  await writeFile(path.join(__dirname, '../../../docs/openapi.json'), JSON.stringify(server.app.swagger()));
  await server.stop();
};

void writeOpenApi();
