export function formatPaintCount(paintCount: number): string {
  return `${paintCount} ${paintCount === 1 ? 'paint' : 'paints'}`;
}
