import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { explainChangedMatch } from '@/domain/advice/explain-changed-match';
import { findSimilarPaints } from '@/domain/catalog/similar-paints';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Palette } from '@/domain/palette';
import type { Recipe } from '@/domain/recipe';
import { useMixingModel } from '@/hooks/use-settings';
import {
  findBestSwap,
  getOtherSlot,
  PAINT_SLOTS,
  type EditedPair,
  type PaintSlot,
} from './edited-pair';

interface NoticeContext {
  pair: EditedPair;
  palettes: Palette[];
  onSelect: (mix: Suggestion) => void;
}

function RemovedPaintNotice({
  slot,
  pair,
  palettes,
  onSelect,
}: NoticeContext & { slot: PaintSlot }): ReactElement {
  const model = useMixingModel();
  const ownedPaints = palettes
    .flatMap(({ paints }) => paints)
    .filter(({ id }) => id !== pair[getOtherSlot(slot)].id);
  const nearestPaint = findSimilarPaints(pair[slot], ownedPaints).at(0);

  return (
    <Notice
      icon={TriangleAlert}
      title={`${pair[slot].name}: paint removed`}
      message={`The mix is drawn from its saved colour.${nearestPaint ? ` The nearest paint you own is ${nearestPaint.name}.` : ''}`}
    >
      {nearestPaint && (
        <Button
          size="small"
          variant="secondary"
          title={`Use ${nearestPaint.name}`}
          onPress={() => onSelect(findBestSwap(pair, slot, nearestPaint, model))}
          className="shrink"
        />
      )}
    </Notice>
  );
}

/** Tells what has changed since `recipe` was saved. */
export function RecipeNotices({
  recipe,
  ...context
}: NoticeContext & { recipe: Recipe }): ReactElement {
  const model = useMixingModel();
  const { pair } = context;
  const hasRecipePaints = pair.paintA.id === recipe.paintAId && pair.paintB.id === recipe.paintBId;
  const changedMatchText = hasRecipePaints ? explainChangedMatch(recipe, pair, model) : null;
  return (
    <>
      {PAINT_SLOTS.filter((slot) => pair[slot].isRemoved).map((slot) => (
        <RemovedPaintNotice key={slot} slot={slot} {...context} />
      ))}
      {changedMatchText && <Notice message={changedMatchText} />}
    </>
  );
}
