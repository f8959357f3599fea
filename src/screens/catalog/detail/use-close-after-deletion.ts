import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { navigateBack } from '../../routes';

/** Goes back when the screen has focus and the record that it was showing no longer exists. */
export function useCloseAfterDeletion(recordExists: boolean): void {
  const hasShownRecordRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasShownRecordRef.current && !recordExists) navigateBack();
      hasShownRecordRef.current = recordExists;
    }, [recordExists]),
  );
}
