import type { Href } from 'expo-router';

export function getPaintPairHref(paintAId: string, paintBId: string): Href {
  return { pathname: '/paint-pair', params: { paintAId, paintBId } };
}
