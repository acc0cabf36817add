/** Writes server/openapi.json and the app's API types. With --check, fails if either is stale. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString } from 'openapi-typescript';

import { REPOSITORY_ROOT, runServerProgram } from './processes';

const TYPES_HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

async function generateFiles(): Promise<Record<string, string>> {
  const openApiJson = runServerProgram('flask', ['--app', 'verandah_dev.wsgi', 'openapi', 'print']);
  const types = await openapiTS(JSON.parse(openApiJson), {
    defaultNonNullable: false,
    emptyObjectsUnknown: true,
  });
  return {
    'server/openapi.json': openApiJson,
    'lib/api/generated.ts': TYPES_HEADER + astToString(types),
  };
}

async function main(): Promise<void> {
  for (const [fileName, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(REPOSITORY_ROOT, fileName);
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${fileName} is stale; run npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
