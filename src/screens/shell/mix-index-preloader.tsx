import { useActiveMixIndex } from '@/hooks/use-mix-index';
import { usePaints } from '@/hooks/use-paints';

/**
 * Builds the index as soon as the active palette or the model changes, before Mix needs it, and
 * reads the paints that most screens need.
 */
export function MixIndexPreloader(): null {
  useActiveMixIndex();
  usePaints();
  return null;
}
