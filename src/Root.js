import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from './features/shell/AppProviders';

preventAutoHideAsync();

const routeContext = require.context('../app', true, /\.js$/);

export function Root({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
