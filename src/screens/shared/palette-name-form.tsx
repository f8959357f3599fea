import { useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { createFormValidator } from '@/domain/create-form-validator';
import { MAX_PALETTE_NAME_LENGTH, paletteFormSchema } from '@/domain/palette';
import { countCharacters, normalizeName } from '@/domain/text';
import { useSave } from './use-save';

interface PaletteNameFormProps {
  initialName: string;
  submitTitle: string;
  onSubmit: (name: string) => Promise<unknown>;
  /** Renders other ways to submit the typed name. */
  renderAlternatives?: (typedName: string) => ReactNode;
}

/** The content of a Sheet that names a palette. */
export function PaletteNameForm({
  initialName,
  submitTitle,
  onSubmit,
  renderAlternatives,
}: PaletteNameFormProps): ReactElement {
  const { save, isSaving, nameError, saveError, clearError } = useSave();
  const { values, errors, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues: { name: initialName },
    validate: createFormValidator(paletteFormSchema),
    onSubmit: ({ name }) => save(() => onSubmit(name)),
  });
  const characterCount = countCharacters(normalizeName(values.name));
  const showsValidation = submitCount > 0 || characterCount > MAX_PALETTE_NAME_LENGTH;

  return (
    <>
      <TextField
        label="Palette name"
        placeholder="Studio, Travel tin…"
        value={values.name}
        onChangeText={(name) => {
          clearError();
          setFieldValue('name', name);
        }}
        error={nameError ?? (showsValidation ? errors.name : undefined)}
        counter={`${characterCount}/${MAX_PALETTE_NAME_LENGTH}`}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      {saveError ? <Notice isError message={saveError} /> : null}
      <Button title={submitTitle} onPress={submitForm} busy={isSaving} />
      {renderAlternatives?.(values.name)}
    </>
  );
}
