import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './route.type';

/** The widgets open `lupini://today`. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: ['lupini://'],
  // Every link opens the current day. Paths and parameters from other apps are not trusted.
  getStateFromPath: path =>
    path === 'today'
      ? { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Today', params: {} }] } }] }
      : undefined,
  // No screen has a path of its own, so route parameters never appear in a URL.
  getPathFromState: () => '',
};
