import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import type { MixSetting } from '@/domain/advice/measures';
import { getRecipeFormHref, type MixRouteParams } from '../../routes';
import type { EditedPair } from './edited-pair';
import { useMixSetting, useSettingActions } from './setting-context';

export function ResetButton({ best }: { best: MixSetting }): ReactElement {
  const { ratioA, water } = useMixSetting();
  const { setSetting } = useSettingActions();
  return (
    <Button
      size="small"
      variant="secondary"
      title="Reset to best"
      disabled={ratioA === best.ratioA && water === best.water}
      onPress={() => setSetting(best)}
      className="max-w-40"
    />
  );
}

interface SaveButtonsProps extends Pick<MixRouteParams, 'sampleId' | 'recipeId'> {
  pair: EditedPair;
}

export function SaveButtons({ pair, sampleId, recipeId }: SaveButtonsProps): ReactElement {
  const { paintA, paintB, targetHex } = pair;
  const setting = useMixSetting();
  const mix = { paintAId: paintA.id, paintBId: paintB.id, ...setting, targetHex, sampleId };
  const saveNewRecipe = (): void => router.navigate(getRecipeFormHref(mix));

  if (recipeId === undefined) return <Button title="Save to Mixing Book" onPress={saveNewRecipe} />;
  return (
    <View className="flex-row gap-2">
      {!paintA.isRemoved && !paintB.isRemoved && (
        <Button
          variant="secondary"
          title="Save as new"
          onPress={saveNewRecipe}
          className="shrink grow"
        />
      )}
      <Button
        title="Update recipe"
        onPress={() => router.navigate(getRecipeFormHref({ ...mix, recipeId }))}
        className="shrink grow"
      />
    </View>
  );
}
