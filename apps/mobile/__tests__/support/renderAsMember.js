import { createTestPhone } from './createTestPhone';
import { renderApp } from './renderApp';
import { createSampleGroup } from './sampleMembers';

/**
 * Renders the app for the sample group's `owner` or `member`. `prepareRoute` receives the sample
 * and the API, and resolves to the options of `renderApp`.
 */
export async function renderAsMember(role, prepareRoute) {
  const phone = createTestPhone();
  const { api, identityStorage } = phone.services;
  const sample = { ...(await createSampleGroup(api)), api };
  await identityStorage.write(sample[role]);
  return {
    ...sample,
    app: await renderApp({ phone, tab: 'Learn', ...(await prepareRoute(sample)) }),
  };
}
