import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
}

/** Reports a failed background task inside a screen that still works without its result. */
export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactElement {
  return (
    <Notice isError message={message}>
      <Button size="small" variant="secondary" title="Retry" onPress={onRetry} />
    </Notice>
  );
}
