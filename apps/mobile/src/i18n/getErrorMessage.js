/** Translates the error `code`. A code that no user action can cause gets the general message. */
export function getErrorMessage(t, code, values) {
  return t([`errors:${code}`, 'errors:INTERNAL_ERROR'], values);
}
