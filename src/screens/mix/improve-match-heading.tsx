import { useCallback, useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheet';
import type { TargetAssessment } from '@/domain/advice/assess-target';
import { ImprovementList, type ImprovementListProps } from './improvement-list';
import { ListHeading } from './list-heading';

interface ImproveMatchHeadingProps extends Omit<ImprovementListProps, 'onDone'> {
  assessment: TargetAssessment;
}

/** Opens Improve match in a sheet. The catalog is searched only while the sheet is open. */
export function ImproveMatchHeading({
  assessment,
  ...query
}: ImproveMatchHeadingProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListHeading {...assessment} onImprove={openSheet} />
      <Sheet visible={isOpen} title="Improve match" onClose={closeSheet}>
        <ImprovementList {...query} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
