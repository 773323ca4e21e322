import { expect, it } from 'vitest';
import { STATUS_BY_ERROR_CODE } from '../../src/lib/errors.js';
import { openApiDocument, OPERATIONS } from '../support/openApiDocument.js';

it('has a status for exactly the error codes in openapi.yaml', () => {
  expect(Object.keys(STATUS_BY_ERROR_CODE)).toEqual(
    openApiDocument.components.schemas.ErrorCode.enum,
  );
});

it('uses the status under which openapi.yaml lists each code', () => {
  const documentedCodes = OPERATIONS.flatMap(({ responses }) => Object.entries(responses)).flatMap(
    ([status, { description = '' }]) =>
      [...description.matchAll(/[A-Z]+(?:_[A-Z]+)+/g)].map(([code]) => ({
        code,
        status: Number(status),
      })),
  );

  expect(documentedCodes).toContainEqual({ code: 'GROUP_FULL', status: 409 });
  expect(
    documentedCodes.filter(({ code, status }) => STATUS_BY_ERROR_CODE[code] !== status),
  ).toEqual([]);
});
