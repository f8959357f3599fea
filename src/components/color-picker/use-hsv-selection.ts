import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { convertHexToHsv, convertHsvToHex, type Hsv } from '@/domain/color/hsv';

export interface HsvSelection {
  /** The thumbs follow this value on the UI thread. */
  hsv: SharedValue<Hsv>;
  /** Worklet: moves the selection during a drag. */
  dragTo(change: Partial<Hsv>): void;
  /** Worklet. */
  endDrag(): void;
  /** Moves the selection from the JS thread. */
  stepTo(change: Partial<Hsv>): void;
}

/**
 * Keeps a picker's HSV position in step with a controlled `hex`, and returns it with the position
 * last seen by the JS thread. At most one report is in flight, and it reads the position when it
 * arrives, so a busy JS thread skips to the latest color.
 */
export function useHsvSelection(hex: string, onChange: (hex: string) => void): [HsvSelection, Hsv] {
  const [reportedHsv, setReportedHsv] = useState(() => convertHexToHsv(hex));
  const hsv = useSharedValue(reportedHsv);
  const isDragging = useSharedValue(false);
  const isReportPending = useSharedValue(false);

  const onChangeRef = useRef(onChange);
  useLayoutEffect(() => {
    onChangeRef.current = onChange;
  });

  useEffect(() => {
    if (isDragging.get() || isReportPending.get() || convertHsvToHex(hsv.get()) === hex) return;
    hsv.set(convertHexToHsv(hex, hsv.get()));
  }, [hex, hsv, isDragging, isReportPending]);

  const report = useCallback((position: Hsv) => {
    setReportedHsv(position);
    onChangeRef.current(convertHsvToHex(position));
  }, []);

  const reportLatest = useCallback(() => {
    isReportPending.set(false);
    report(hsv.get());
  }, [hsv, isReportPending, report]);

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
        report(position);
      },
    }),
    [hsv, isDragging, isReportPending, report, reportLatest],
  );

  const isReportCurrent = convertHsvToHex(reportedHsv) === hex;
  return [selection, isReportCurrent ? reportedHsv : convertHexToHsv(hex, reportedHsv)];
}
