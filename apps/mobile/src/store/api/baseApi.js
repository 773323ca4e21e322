import { createApi } from '@reduxjs/toolkit/query/react';

/**
 * Runs `operation` through the session. Reading never creates a profile: without an identity, a
 * request that has `dataWithoutIdentity` resolves to it, and any other query fails.
 */
async function runOperation(
  { operation, parameters, dataWithoutIdentity },
  { extra: { session }, type },
) {
  try {
    if (!(await session.hasIdentity())) {
      if (dataWithoutIdentity !== undefined) return { data: dataWithoutIdentity };
      if (type === 'query') return { error: { code: 'INVALID_TOKEN' } };
    }
    return { data: await session.request(operation, parameters) };
  } catch ({ code, message }) {
    return { error: { code, message } };
  }
}

/** The RTK Query cache. Each feature injects its endpoints. */
export const baseApi = createApi({
  baseQuery: runOperation,
  tagTypes: ['Profile', 'Groups', 'Duels'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Returns an endpoint's `query` function, which passes its argument to the API's `operation`. */
export function createQuery(operation, dataWithoutIdentity) {
  return (parameters) => ({ operation, parameters, dataWithoutIdentity });
}

/** Returns an `onQueryStarted` handler that dispatches `createAction(data, argument)` on success. */
export function dispatchOnSuccess(createAction) {
  return async (argument, { dispatch, queryFulfilled }) => {
    // The caller of the endpoint receives the error.
    const result = await queryFulfilled.catch(() => null);
    if (result) dispatch(createAction(result.data, argument));
  };
}
