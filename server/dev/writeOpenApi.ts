import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.ts';
import { routes } from '../src/routes.ts';

const documentText = JSON.stringify(createOpenApiDocument(routes), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${documentText}\n`);
