import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Confirmation } from '@/components/confirmation';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import type { Recipe } from '@/domain/recipe';
import { getSaveErrorMessage } from '@/domain/rule-error';
import { useDeleteRecipe } from '@/hooks/use-recipes';
import { ROUTES } from '../routes';

interface DeleteRecipeButtonProps {
  recipe: Recipe;
  onDeleteStart: () => void;
}

export function DeleteRecipeButton({
  recipe,
  onDeleteStart,
}: DeleteRecipeButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteRecipe();

  function closeSheet(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  function deleteRecipe(): void {
    onDeleteStart();
    deletion.mutate(recipe.id, {
      onSuccess: () => {
        setIsConfirming(false);
        router.dismissTo(ROUTES.mixingBook);
      },
    });
  }

  return (
    <>
      <IconButton
        outlined
        icon={Trash}
        label="Delete recipe"
        onPress={() => setIsConfirming(true)}
      />
      <Sheet visible={isConfirming} title="Delete this recipe?" onClose={closeSheet}>
        <Confirmation
          message={`“${recipe.name}” will be taken out of your Mixing Book for good.`}
          confirmTitle="Delete"
          onConfirm={deleteRecipe}
          onCancel={closeSheet}
          busy={deletion.isPending}
          error={deletion.error ? getSaveErrorMessage(deletion.error) : undefined}
        />
      </Sheet>
    </>
  );
}
