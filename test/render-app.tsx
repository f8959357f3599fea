import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/startup/app-providers';
import { createFakeServices, type FakeServices } from './fakes/create-fake-services';

/** Renders the real routes on in-memory SQLite, and waits for the first screen. Timers are fake. */
export async function renderApp({
  services,
  url = '/',
}: { services?: FakeServices; url?: string } = {}) {
  const appServices = services ?? (await createFakeServices());
  const createServices = async () => appServices;
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders createServices={createServices}>{children}</AppProviders>
    ),
  });
  await screen.findAllByRole('heading');
  return appServices;
}

/** Closes the app and starts it again on the stored database bytes and photo files. */
export async function restartApp(services: FakeServices, url?: string) {
  screen.unmount();
  const reopenedServices = await createFakeServices({
    databaseBytes: services.exportDatabaseBytes(),
    photoFiles: services.photoStore.files,
  });
  return renderApp({ services: reopenedServices, url });
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // A handler may return a promise that needs the fake timers to advance, so it is not awaited.
  await act(async () => void fireEvent.press(control));
}

export function openTab(name: string) {
  return press(name, 'tab');
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
