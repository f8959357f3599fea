import { useActiveMixIndex } from '@/hooks/use-mix-index';

/** Builds the index as soon as the active palette or the model changes, before Mix needs it. */
export function MixIndexPreloader(): null {
  useActiveMixIndex();
  return null;
}
