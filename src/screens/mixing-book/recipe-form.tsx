import { useFormik } from 'formik';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { createFormValidator } from '@/domain/create-form-validator';
import {
  MAX_RECIPE_NAME_LENGTH,
  MAX_RECIPE_NOTES_LENGTH,
  recipeFormSchema,
  type RecipeFormValues,
} from '@/domain/recipe';
import { countCharacters, normalizeName, normalizeText } from '@/domain/text';
import { navigateBack } from '../routes';
import { DiscardGuard } from '../shared/discard-guard';
import { useSave } from '../shared/use-save';
import { listDraftTags, TagField, type TagDraft } from './tag-field';

type RecipeDraft = Omit<RecipeFormValues, 'tags'> & { tags: TagDraft };

/** A tag that is typed but not yet added is saved with the rest. */
function convertDraftToValues(draft: RecipeDraft): RecipeFormValues {
  return { ...draft, tags: listDraftTags(draft.tags) };
}

function validateDraft(draft: RecipeDraft): Record<string, string> {
  return createFormValidator(recipeFormSchema)(convertDraftToValues(draft));
}

interface RecipeFormProps {
  title: string;
  submitTitle: string;
  preview: ReactNode;
  /** Called once, when the form opens. */
  getInitialValues: () => RecipeFormValues;
  onSave: (values: RecipeFormValues) => Promise<unknown>;
  /** Must keep its identity between renders. */
  onSaved: () => void;
}

export function RecipeForm({
  title,
  submitTitle,
  preview,
  getInitialValues,
  onSave,
  onSaved,
}: RecipeFormProps): ReactElement {
  const [initialValues] = useState((): RecipeDraft => {
    const { name, notes, tags } = getInitialValues();
    return { name, notes, tags: { addedTags: tags, text: '' } };
  });
  const [isSaved, setIsSaved] = useState(false);
  const { save, isSaving, saveError } = useSave();

  async function saveDraft(draft: RecipeDraft): Promise<void> {
    // The form can still be submitted while its screen slides away.
    if (isSaved) return;
    await save(async () => {
      await onSave(convertDraftToValues(draft));
      setIsSaved(true);
    });
  }

  const form = useFormik({ initialValues, validate: validateDraft, onSubmit: saveDraft });
  const { name, notes, tags } = form.values;
  const errors = form.errors as Partial<Record<keyof RecipeDraft, string>>;
  // Clearing the suggested name in order to type another is not yet a mistake.
  const isNameErrorShown = name !== '' || form.submitCount > 0;

  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved, onSaved]);

  return (
    <Screen
      title={title}
      onBack={navigateBack}
      footer={
        <>
          {saveError !== undefined && <Notice isError message={saveError} />}
          {form.submitCount > 0 && !form.isValid && (
            <Notice message="Correct the field marked above, then save." />
          )}
          <Button title={submitTitle} busy={isSaving} onPress={() => void form.submitForm()} />
        </>
      }
    >
      {preview}
      <TextField
        label="Name"
        value={name}
        onChangeText={(text) => form.setFieldValue('name', text)}
        counter={`${countCharacters(normalizeName(name))}/${MAX_RECIPE_NAME_LENGTH}`}
        error={isNameErrorShown ? errors.name : undefined}
        selectTextOnFocus={name === initialValues.name}
        returnKeyType="done"
        onSubmitEditing={() => form.submitForm()}
      />
      <TextField
        label="Notes"
        multiline
        placeholder="Paper, brush, what it was for…"
        value={notes}
        onChangeText={(text) => form.setFieldValue('notes', text)}
        counter={`${countCharacters(normalizeText(notes))}/${MAX_RECIPE_NOTES_LENGTH}`}
        error={errors.notes}
      />
      <TagField
        draft={tags}
        onChange={(draft) => form.setFieldValue('tags', draft)}
        error={errors.tags}
      />
      <DiscardGuard hasUnsavedEdits={form.dirty && !isSaved} />
    </Screen>
  );
}
