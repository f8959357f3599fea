import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import type { PaintQuery } from './use-paint-query';

interface NoResultsProps {
  query: PaintQuery;
  onCreateCustomPaint: () => void;
}

export function NoResults({ query, onCreateCustomPaint }: NoResultsProps): ReactElement {
  const hasFilters = query.filters.length > 0;
  return (
    <EmptyState
      illustration="search"
      title="No paints found"
      message={
        hasFilters
          ? 'Nothing matches with these filters on.'
          : 'Try the pigment code on the tube, such as PB29, or add the paint yourself.'
      }
      action={
        hasFilters
          ? { title: 'Clear filters', onPress: query.clearFilters }
          : { title: 'Add a custom paint', onPress: onCreateCustomPaint }
      }
    />
  );
}
