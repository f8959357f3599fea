import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { convertHexToHsv, convertHsvToHex, type Hsv } from '@/domain/color/hsv';
import { useCoalescedTransition } from '../use-coalesced-transition';

export interface HsvSelection {
  /** The thumbs and the swatch follow this value on the UI thread. */
  hsv: SharedValue<Hsv>;
  /** Worklet: moves the selection during a drag. */
  dragTo(change: Partial<Hsv>): void;
  /** Worklet. */
  endDrag(): void;
  /** Moves the selection from the JS thread. */
  stepTo(change: Partial<Hsv>): void;
}

interface RenderedColor {
  hex: string;
  position: Hsv;
  /** True if `hex` came from the parent, so the thumbs have yet to move to it. */
  isExternal: boolean;
}

/**
 * Keeps a picker's HSV position in step with a controlled `hex`, and returns it with the position
 * last rendered.
 */
export function useHsvSelection(hex: string, onChange: (hex: string) => void): [HsvSelection, Hsv] {
  const [rendered, setRendered] = useState<RenderedColor>(() => ({
    hex,
    position: convertHexToHsv(hex),
    isExternal: false,
  }));
  if (hex !== rendered.hex) {
    setRendered({ hex, position: convertHexToHsv(hex, rendered.position), isExternal: true });
  }
  const hsv = useSharedValue(rendered.position);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (rendered.isExternal && !isDragging.get()) hsv.set(rendered.position);
  }, [hsv, isDragging, rendered]);

  const reportPosition = useCoalescedTransition((position: Hsv) => {
    const selectedHex = convertHsvToHex(position);
    setRendered({ hex: selectedHex, position, isExternal: false });
    onChange(selectedHex);
  });

  const selection = useMemo<HsvSelection>(
    () => ({
      hsv,
      dragTo: (change) => {
        'worklet';
        isDragging.set(true);
        hsv.set({ ...hsv.get(), ...change });
        scheduleOnRN(reportPosition, hsv.get());
      },
      endDrag: () => {
        'worklet';
        isDragging.set(false);
        scheduleOnRN(reportPosition, hsv.get());
      },
      stepTo: (change) => {
        const position = { ...hsv.get(), ...change };
        hsv.set(position);
        reportPosition(position);
      },
    }),
    [hsv, isDragging, reportPosition],
  );

  return [selection, rendered.position];
}
