/**
 * Builds the navigation state that opens the app on `tab`, with `screen` pushed on that tab's stack,
 * or with `rootScreen` over the tabs. `params` belong to the topmost screen.
 */
export function createNavigationState({ tab = 'Caddie', screen, rootScreen, params }) {
  const tabRoute = { name: tab, params: screen && { screen, params, initial: false } };
  const rootRoutes = rootScreen ? [{ name: rootScreen, params }] : [];
  return { routes: [{ name: 'Tabs', state: { routes: [tabRoute] } }, ...rootRoutes] };
}
