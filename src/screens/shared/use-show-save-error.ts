import { useShowToast } from '@/components/toast';
import { getSaveErrorMessage } from '@/domain/rule-error';

/** Returns a function that reports a failed write in a toast. */
export function useShowSaveError(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast({ message: getSaveErrorMessage(error) });
}
