/** Writes the length and item limits in openapi.json to src/services/apiLimits.json, for forms. */

import { readFile, writeFile } from 'node:fs/promises';

const document = JSON.parse(await readFile('server/openapi.json', 'utf8'));
const limits = {};

for (const [schemaName, schema] of Object.entries(
  document.components.schemas,
)) {
  for (const [fieldName, field] of Object.entries(schema.properties ?? {})) {
    const limit = field.maxLength ?? field.maxItems;
    if (limit !== undefined) {
      limits[schemaName] = { ...limits[schemaName], [fieldName]: limit };
    }
  }
}

await writeFile(
  'src/services/apiLimits.json',
  `${JSON.stringify(limits, null, 2)}\n`,
);
