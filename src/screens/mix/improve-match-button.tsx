import { memo, useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { ImprovementList, type ImprovementListProps } from './improvement-list';

const MemoizedButton = memo(Button);

/** Opens Improve match in a sheet. The catalog is searched only while the sheet is open. */
export function ImproveMatchButton(query: Omit<ImprovementListProps, 'onDone'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <MemoizedButton
        size="small"
        title={'Improve\nmatch'}
        label="Improve match"
        onPress={openSheet}
      />
      <Sheet visible={isOpen} title="Improve match" onClose={closeSheet}>
        <ImprovementList {...query} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
