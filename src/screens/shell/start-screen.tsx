import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { ROUTES } from '../routes';

export function StartScreen(): ReactElement {
  return <Redirect href={ROUTES.palettes} />;
}
