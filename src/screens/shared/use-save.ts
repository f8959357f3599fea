import { useRef, useState } from 'react';
import { getSaveErrorMessage, RuleError } from '@/domain/rule-error';

interface SaveState {
  /** Runs `write` unless an earlier one is still running, so a double tap writes once. */
  save: (write: () => Promise<unknown>) => Promise<void>;
  isSaving: boolean;
  /** The last failure, if it was a duplicate name. It belongs beside the name field. */
  nameError: string | undefined;
  /** Any other last failure. */
  saveError: string | undefined;
  clearError: () => void;
}

export function useSave(): SaveState {
  // State alone would miss a second tap that arrives before the next render.
  const isLocked = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<{ message: string; isDuplicateName: boolean }>();

  async function save(write: () => Promise<unknown>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSaving(true);
    setFailure(undefined);
    try {
      await write();
    } catch (error) {
      setFailure({
        message: getSaveErrorMessage(error),
        isDuplicateName: error instanceof RuleError && error.code === 'duplicate-name',
      });
    } finally {
      isLocked.current = false;
      setIsSaving(false);
    }
  }

  return {
    save,
    isSaving,
    nameError: failure?.isDuplicateName ? failure.message : undefined,
    saveError: failure?.isDuplicateName ? undefined : failure?.message,
    clearError: () => setFailure(undefined),
  };
}
