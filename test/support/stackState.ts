const TAB_NAMES = ['Listings', 'Flatmates', 'Map', 'Chats', 'Me'];

/** The name of a tab or a screen, or a screen with its parameters. */
export type Route = string | { name: string; params: object };

function toStackRoute(route: Route) {
  if (typeof route !== 'string') return route;
  return TAB_NAMES.includes(route) ? { name: 'Home', params: { screen: route } } : { name: route };
}

/** React Navigation's state for a stack whose last route is on top. */
export function buildStackState(routes: Route[]) {
  return { routes: routes.map(toStackRoute) };
}
