import '../../global.css';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { FONTS } from '@/components/theme/fonts';
import { AppProviders, type AppProps } from './app-providers';
import { useRoutePreload } from './use-route-preload';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The whole app. Each entry point passes the services of its platform. */
export function App({ createServices }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useRoutePreload(routeContext);
  return (
    <AppProviders createServices={createServices}>
      {(areFontsLoaded || fontError !== null) && <ExpoRoot context={routeContext} />}
    </AppProviders>
  );
}
