import type { ReferencePhoto, WhitePoint } from '@/domain/photo';

import type { PhotoRow } from './tables';

type WhitePointColumns = Pick<PhotoRow, 'whitePointX' | 'whitePointY' | 'whitePointHex'>;

export function convertWhitePointToColumns(whitePoint: WhitePoint | null): WhitePointColumns {
  return {
    whitePointX: whitePoint?.x ?? null,
    whitePointY: whitePoint?.y ?? null,
    whitePointHex: whitePoint?.hex ?? null,
  };
}

export function convertRowToPhoto(row: PhotoRow): ReferencePhoto {
  const { whitePointX: x, whitePointY: y, whitePointHex: hex, ...fields } = row;
  const whitePoint = x === null || y === null || hex === null ? null : { x, y, hex };
  return { ...fields, whitePoint };
}
