import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Touchable } from '@/components/touchable';
import type { Paint } from '@/domain/paint';
import { PaintSwatch } from '../../shared/paint-swatch';

interface SelectionTrayProps {
  paints: readonly Paint[];
  onDeselect: (paint: Paint) => void;
}

/** Keeps the selection in view while the search and filters change. */
export function SelectionTray({ paints, onDeselect }: SelectionTrayProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {paints.map((paint) => (
        <Touchable
          key={paint.id}
          label={`Deselect ${paint.name}`}
          onPress={() => onDeselect(paint)}
          className="p-0.5"
        >
          <PaintSwatch paint={paint} shape="square" className="h-10 w-10" />
        </Touchable>
      ))}
    </ScrollView>
  );
}
