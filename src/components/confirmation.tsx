import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';

interface ConfirmationProps {
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  error?: string;
}

/** The content of a Sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
  busy,
  error,
}: ConfirmationProps): ReactElement {
  return (
    <View className="gap-4">
      <Text tone="muted">{message}</Text>
      {error ? <Notice isError message={error} /> : null}
      <View className="gap-2">
        <Button variant="destructive" title={confirmTitle} onPress={onConfirm} busy={busy} />
        <Button variant="secondary" title={cancelTitle} onPress={onCancel} />
      </View>
    </View>
  );
}
