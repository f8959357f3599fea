import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { createFormValidator } from '@/domain/create-form-validator';
import { MAX_PALETTE_NAME_LENGTH, paletteFormSchema } from '@/domain/palette';
import { getSaveErrorMessage, RuleError } from '@/domain/rule-error';
import { countCharacters, normalizeName } from '@/domain/text';
import { useCreatePalette } from '@/hooks/use-palettes';
import { useSingleFlight } from '../use-single-flight';

interface NewPaletteFormProps {
  paintId: string;
  onCreated: (paletteName: string) => void;
}

export function NewPaletteForm({ paintId, onCreated }: NewPaletteFormProps): ReactElement {
  const createPalette = useCreatePalette();
  const form = useFormik({
    initialValues: { name: '' },
    validate: createFormValidator(paletteFormSchema),
    onSubmit: async ({ name }, { setFieldError, setStatus }) => {
      setStatus(undefined);
      try {
        await createPalette.mutateAsync({ name, paintIds: [paintId] });
        onCreated(normalizeName(name));
      } catch (error) {
        const isNameError = error instanceof RuleError && error.code === 'duplicate-name';
        if (isNameError) setFieldError('name', error.userMessage);
        else setStatus(getSaveErrorMessage(error));
      }
    },
  });
  const submitForm = useSingleFlight(form.submitForm);

  return (
    <>
      <TextField
        label="Palette name"
        value={form.values.name}
        onChangeText={form.handleChange('name')}
        error={form.touched.name ? form.errors.name : undefined}
        counter={`${countCharacters(form.values.name)}/${MAX_PALETTE_NAME_LENGTH}`}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      {form.status && <Notice isError message={form.status} />}
      <Button title="Create and add" busy={form.isSubmitting} onPress={submitForm} />
    </>
  );
}
