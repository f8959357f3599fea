import type { CustomPaintFormValues } from '@/domain/custom-paint';
import type { Paint } from '@/domain/paint';

/** The form has no field for `brand` or `note`, so a save leaves both as they are. */
export type PaintFormValues = Required<Omit<CustomPaintFormValues, 'brand' | 'note'>>;

const NEW_PAINT_VALUES: PaintFormValues = {
  name: '',
  hex: '#2F6F9F',
  pigments: '',
  transparency: 'transparent',
  staining: 'medium',
  granulating: false,
  specialType: 'none',
  lightfast: null,
};

export function createFormValues(paint: Paint | undefined): PaintFormValues {
  if (!paint) return NEW_PAINT_VALUES;
  const { name, hex, transparency, staining, granulating, specialType, lightfast } = paint;
  const pigments = paint.pigments.join(' ');
  return { name, hex, pigments, transparency, staining, granulating, specialType, lightfast };
}
