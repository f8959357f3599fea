import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import type { Recipe } from '@/domain/recipe';
import { getEditorHref, getEditRecipeHref, navigateBack } from '../routes';
import { ComparisonCard } from '../shared/comparison-card';
import { Disclaimer } from '../shared/disclaimer';
import { MatchSummary } from '../shared/match-summary';
import { PaintCautions } from '../shared/paint-cautions';
import { DeleteRecipeButton } from './delete-recipe-button';
import { formatRecipeDate } from './format-recipe-date';
import { IngredientsCard } from './ingredients-card';
import { SourcePhotoCard } from './source-photo-card';

interface RecipeDetailProps {
  recipe: Recipe;
  /** Every stored paint. */
  paints: Paint[];
  onDeleteStart: () => void;
}

function openEditor(recipe: Recipe): void {
  const { id, paintAId, paintBId, ratioA, water, targetHex, sampleId } = recipe;
  router.navigate(
    getEditorHref({ paintAId, paintBId, ratioA, water, targetHex, sampleId, recipeId: id }),
  );
}

export function RecipeDetail({ recipe, paints, onDeleteStart }: RecipeDetailProps): ReactElement {
  const paintA = paints.find(({ id }) => id === recipe.paintAId);
  const paintB = paints.find(({ id }) => id === recipe.paintBId);
  const existingPaints = [paintA, paintB].filter((paint) => paint !== undefined);
  const removedNames = [!paintA && recipe.paintAName, !paintB && recipe.paintBName].filter(Boolean);
  const effects = listPaintEffects(existingPaints);

  return (
    <Screen
      title="Recipe"
      onBack={navigateBack}
      actions={
        <>
          <IconButton
            outlined
            icon={Pencil}
            label="Edit recipe"
            onPress={() => router.navigate(getEditRecipeHref(recipe.id))}
          />
          <DeleteRecipeButton recipe={recipe} onDeleteStart={onDeleteStart} />
        </>
      }
      footer={<Button title="Reopen in editor" onPress={() => openEditor(recipe)} />}
    >
      <View className="gap-1.5">
        <Text role="heading" variant="figure">
          {recipe.name}
        </Text>
        {recipe.tags.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {recipe.tags.map((tag) => (
              <Badge key={tag} text={tag} />
            ))}
          </View>
        )}
      </View>
      {removedNames.length > 0 && (
        <Notice
          icon={TriangleAlert}
          message={`${removedNames.join(' and ')} ${removedNames.length === 1 ? 'has' : 'have'} been removed from your paints. Reopen the recipe to choose a substitute.`}
        />
      )}
      <View className="gap-3">
        <ComparisonCard
          targetHex={recipe.targetHex}
          mixHex={recipe.predictedHex}
          effects={effects}
        />
        <MatchSummary
          matchPct={recipe.matchPct}
          isApproximate={effects.length > 0}
          detail={`Saved ${formatRecipeDate(recipe.createdAt)}`}
        />
        <IngredientsCard recipe={recipe} paintA={paintA} paintB={paintB} />
        <PaintCautions paints={existingPaints} />
      </View>
      {recipe.notes !== '' && (
        <View className="gap-1">
          <Text role="heading" variant="labelStrong">
            Notes
          </Text>
          <Text selectable>{recipe.notes}</Text>
        </View>
      )}
      {recipe.sampleId !== null && <SourcePhotoCard sampleId={recipe.sampleId} />}
      <Disclaimer />
    </Screen>
  );
}
