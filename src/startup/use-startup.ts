import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { CatalogFile } from '@/data/import-catalog';
import type { Library } from '@/data/library';
import { openLibrary } from '@/data/open-library';
import { createQueryClient } from '@/hooks/query-client';
import { loadSettings } from '@/hooks/use-settings';
import type { Services } from '@/services/services';
import catalog from '../../assets/catalog.json';

type Startup =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; library: Library; queryClient: QueryClient };

async function runStartup(createServices: () => Promise<Services>): Promise<Startup> {
  try {
    // A test validates the whole catalog file against the schema.
    const library = await openLibrary(await createServices(), catalog as CatalogFile);
    const queryClient = createQueryClient();
    await loadSettings(queryClient, library);
    return { status: 'ready', library, queryClient };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Returns the state of start-up and a function that runs it again. */
export function useStartup(createServices: () => Promise<Services>): [Startup, () => void] {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const isOpening = startup.status === 'opening';
  useEffect(() => {
    if (isOpening) void runStartup(createServices).then(setStartup);
  }, [createServices, isOpening]);
  return [startup, () => setStartup({ status: 'opening' })];
}
