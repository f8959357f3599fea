import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { TouchableCard } from '@/components/card';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import { formatSetting } from '@/domain/advice/measures';
import { describeColor } from '@/domain/color/describe-color';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import type { Recipe } from '@/domain/recipe';
import { getRecipeHref } from '../routes';
import { formatRecipeDate } from './format-recipe-date';

const MAX_VISIBLE_TAG_COUNT = 3;

interface RecipeRowProps {
  recipe: Recipe;
  paintsById: ReadonlyMap<string, Paint>;
}

export const RecipeRow = memo(function RecipeRow({
  recipe,
  paintsById,
}: RecipeRowProps): ReactElement {
  const { name, paintAName, paintBName, ratioA, water, matchPct, predictedHex, tags } = recipe;
  const paints = [recipe.paintAId, recipe.paintBId].flatMap((id) => paintsById.get(id) ?? []);
  const date = formatRecipeDate(recipe.createdAt);
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;
  return (
    <TouchableCard
      label={`${name}, ${describeColor(predictedHex)}, ${matchPct}% match, ${paintAName} and ${paintBName}, ${ratioA} to ${100 - ratioA}, ${water}% water, ${[date, ...tags].join(', ')}`}
      onPress={() => router.navigate(getRecipeHref(recipe.id))}
      className="mb-2 flex-row gap-3 p-3"
    >
      <WashSwatch
        hexes={[predictedHex]}
        effects={listPaintEffects(paints)}
        className="h-[84px] w-[84px]"
      />
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="heading">{name}</Text>
        <Text variant="caption">
          {paintAName} + {paintBName}
        </Text>
        <Text variant="caption" tone="muted">
          {formatSetting(recipe)} · {matchPct}%&nbsp;match
        </Text>
        <View className="flex-row flex-wrap items-center gap-1 pt-0.5">
          <Text variant="caption" tone="muted" className="pr-1">
            {date}
          </Text>
          {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag, index) => (
            <Badge key={index} text={tag} />
          ))}
          {hiddenTagCount > 0 && <Badge text={`+${hiddenTagCount}`} />}
        </View>
      </View>
    </TouchableCard>
  );
});
