import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface GrowOnlyViewProps {
  className?: string;
  children: ReactNode;
}

/**
 * Keeps the greatest height that its content has needed, so that text which wraps differently from
 * frame to frame does not shake what lies below. A new window width or text size starts afresh.
 */
export function GrowOnlyView({ className, children }: GrowOnlyViewProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const windowKey = `${width}:${fontScale}`;
  const [measured, setMeasured] = useState({ windowKey, height: 0 });
  const minHeight = measured.windowKey === windowKey ? measured.height : 0;
  return (
    <View
      className={className}
      style={{ minHeight }}
      onLayout={(event) => {
        // Rounding down keeps pixel rounding from feeding back into the next layout.
        const height = Math.floor(event.nativeEvent.layout.height);
        if (height > minHeight) setMeasured({ windowKey, height });
      }}
    >
      {children}
    </View>
  );
}
