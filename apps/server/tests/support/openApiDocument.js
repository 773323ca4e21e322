import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const openApiDocument = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);

/** Every operation in openapi.yaml, with its `path` and `method`. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem)
    .filter(([key]) => key !== 'parameters')
    .map(([method, operation]) => ({ ...operation, path, method })),
);
