import {
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { convertHexToHsv, convertHsvToHex, type Hsv } from '@/domain/color/hsv';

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
 * last rendered. At most one report is in flight, and it reads the position when it arrives, so a
 * busy JS thread skips to the latest color. A drag renders as a transition, which yields to input.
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
  const isReportPending = useSharedValue(false);

  useEffect(() => {
    if (rendered.isExternal && !isDragging.get()) hsv.set(rendered.position);
  }, [hsv, isDragging, rendered]);

  const onChangeRef = useRef(onChange);
  useLayoutEffect(() => {
    onChangeRef.current = onChange;
  });

  const reportPosition = useCallback((position: Hsv) => {
    const selectedHex = convertHsvToHex(position);
    setRendered({ hex: selectedHex, position, isExternal: false });
    onChangeRef.current(selectedHex);
  }, []);

  const reportLatest = useCallback(() => {
    isReportPending.set(false);
    startTransition(() => reportPosition(hsv.get()));
  }, [hsv, isReportPending, reportPosition]);

  const selection = useMemo<HsvSelection>(
    () => ({
      hsv,
      dragTo: (change) => {
        'worklet';
        isDragging.set(true);
        hsv.set({ ...hsv.get(), ...change });
        if (isReportPending.get()) return;
        isReportPending.set(true);
        scheduleOnRN(reportLatest);
      },
      endDrag: () => {
        'worklet';
        isDragging.set(false);
        scheduleOnRN(reportLatest);
      },
      stepTo: (change) => {
        const position = { ...hsv.get(), ...change };
        hsv.set(position);
        reportPosition(position);
      },
    }),
    [hsv, isDragging, isReportPending, reportPosition, reportLatest],
  );

  return [selection, rendered.position];
}
