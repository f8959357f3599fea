import { createContext, useContext } from 'react';

import type { Library } from '@/data/library';
import type { Services } from '@/services/services';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = useContext(LibraryContext);
  if (!library) throw new Error('useLibrary was called outside a LibraryContext provider');
  return library;
}

export function useServices(): Services {
  return useLibrary().services;
}
