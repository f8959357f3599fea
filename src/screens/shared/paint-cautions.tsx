import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Notice } from '@/components/notice';
import { getEffectCaution, getFadingCaution } from '@/domain/advice/cautions';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';

/** What a swatch of a mix of `paints` cannot show: specialist effects and fading. */
export function PaintCautions({ paints }: { paints: readonly Paint[] }): ReactElement {
  const effectCaution = getEffectCaution(listPaintEffects(paints));
  const fadingCautions = [...new Set(paints.map(getFadingCaution))].filter(Boolean);
  return (
    <>
      {effectCaution && <Notice message={`${effectCaution} The swatch is a guide only.`} />}
      {fadingCautions.length > 0 && <Notice icon={Sun} message={fadingCautions.join(' ')} />}
    </>
  );
}
