import type { ReactElement } from 'react';
import { Text } from '@/components/text';
import { DISCLAIMER } from '@/domain/advice/cautions';

export function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" tone="muted">
      {DISCLAIMER}
    </Text>
  );
}
