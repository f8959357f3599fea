import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';

interface QueryFallbackProps {
  queries: Pick<UseQueryResult, 'isError' | 'refetch'>[];
  /** What is loading, such as "your palettes". */
  subject: string;
}

/** Stands in for a screen's content until its queries have data: loading, or an error with Retry. */
export function QueryFallback({ queries, subject }: QueryFallbackProps): ReactElement {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) return <LoadingState label={`Opening ${subject}…`} />;
  return (
    <EmptyState
      illustration="error"
      title={`Couldn’t open ${subject}`}
      message="Nothing has been lost."
      action={{ title: 'Retry', onPress: () => failedQueries.forEach((query) => query.refetch()) }}
    />
  );
}
