import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/photo/raster';

/** Returns a view's size, null before its first layout, and the `onLayout` handler to give it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // Callers divide by the width or size a canvas with it, so a width of 0 is ignored.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
