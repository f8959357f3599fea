import type { Paint } from '@/domain/paint';

const numberByJson = new Map<string, number>();
const numberByPaint = new WeakMap<Paint, number>();

function getPaintNumber(paint: Paint): number {
  let paintNumber = numberByPaint.get(paint);
  if (paintNumber === undefined) {
    const json = JSON.stringify(paint);
    paintNumber = numberByJson.get(json) ?? numberByJson.size;
    numberByJson.set(json, paintNumber);
    numberByPaint.set(paint, paintNumber);
  }
  return paintNumber;
}

/**
 * Returns a short string that changes with the order and every field of `paints`. Task keys use it,
 * because hashing whole paints on each render is too slow while a finger moves.
 */
export function getPaintsKey(paints: readonly Paint[] | undefined): string {
  return paints ? paints.map(getPaintNumber).join() : 'none';
}
