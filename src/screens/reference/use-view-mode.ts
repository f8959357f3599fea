import { useMemo, useState } from 'react';

import { COLOR_FILTER, type PhotoFilter } from '@/components/photo-view/photo-shader';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { ValueStepCount } from '@/domain/photo/values';
import type { TaskStatus } from '@/hooks/use-background-task';
import { usePaintTable } from '@/hooks/use-paint-table';

type ViewKind = PhotoFilter['kind'];

export interface ViewMode {
  kind: ViewKind;
  setKind(kind: ViewKind): void;
  stepCount: ValueStepCount;
  setStepCount(stepCount: ValueStepCount): void;
  marksUnreachable: boolean;
  setMarksUnreachable(marksUnreachable: boolean): void;
  /** Stays the color filter while the table for "My paints" is being built. */
  filter: PhotoFilter;
  tableStatus: TaskStatus;
}

/** `index` is null while there is no palette to mix from. */
export function useViewMode(index: MixIndex | null): ViewMode {
  const [kind, setKind] = useState<ViewKind>('color');
  const [stepCount, setStepCount] = useState<ValueStepCount>(0);
  const [marksUnreachable, setMarksUnreachable] = useState(false);
  const { result: table, ...tableStatus } = usePaintTable(kind === 'paints' ? index : null);

  const filter = useMemo((): PhotoFilter => {
    if (kind === 'values') return { kind, stepCount };
    if (kind === 'paints' && table) return { kind, table, marksUnreachable };
    return COLOR_FILTER;
  }, [kind, stepCount, table, marksUnreachable]);

  return {
    kind,
    setKind,
    stepCount,
    setStepCount,
    marksUnreachable,
    setMarksUnreachable,
    filter,
    tableStatus,
  };
}
