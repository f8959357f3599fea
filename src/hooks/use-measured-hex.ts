import { useEffect, useEffectEvent } from 'react';
import { DeviceEventEmitter } from 'react-native';

const EVENT_NAME = 'swatchHexMeasured';

/** Hands a measured color to the form that waits, still mounted, behind the current screen. */
export function emitMeasuredHex(hex: string): void {
  DeviceEventEmitter.emit(EVENT_NAME, hex);
}

/** Calls `onMeasured` with "#RRGGBB" when the painter accepts a color measured from a swatch. */
export function useMeasuredHex(onMeasured: (hex: string) => void): void {
  const handleMeasured = useEffectEvent(onMeasured);
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(EVENT_NAME, (hex: string) =>
      handleMeasured(hex),
    );
    return () => subscription.remove();
  }, []);
}
