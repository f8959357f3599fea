import { useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { useShowToast } from '@/components/toast';
import { getPigmentName } from '@/domain/catalog/pigment-names';
import { createFormValidator } from '@/domain/create-form-validator';
import {
  customPaintFormSchema,
  MAX_PAINT_NAME_LENGTH,
  type CustomPaintInput,
} from '@/domain/custom-paint';
import type { Paint } from '@/domain/paint';
import { parsePigmentCodes } from '@/domain/pigment-codes';
import { countCharacters, normalizeName } from '@/domain/text';
import { navigateBack } from '../../routes';
import { DiscardGuard } from '../../shared/discard-guard';
import { useSave } from '../../shared/use-save';
import { ColorFields } from './color-fields';
import { DeletePaintSheet } from './delete-paint-sheet';
import { createFormValues } from './form-values';
import { PropertyFields } from './property-fields';

/** Returns the codes understood in `pigmentText` with their names, or else where to find codes. */
function getPigmentHint(pigmentText: string): string {
  const { codes } = parsePigmentCodes(pigmentText);
  if (codes.length === 0) return 'Optional. Look on the tube or the pan’s wrapper.';
  return codes.map((code) => `${code} ${getPigmentName(code) ?? ''}`.trim()).join(' · ');
}

interface CustomPaintFormProps {
  /** The paint to edit. Omit it for a new paint. */
  paint?: Paint;
  onSave: (input: CustomPaintInput) => Promise<unknown>;
}

export function CustomPaintForm({ paint, onSave }: CustomPaintFormProps): ReactElement {
  const showToast = useShowToast();
  const { save, isSaving, nameError, saveError, clearError } = useSave();
  const nameInput = useRef<ComponentRef<typeof TextField>>(null);
  const pigmentsInput = useRef<ComponentRef<typeof TextField>>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  function finishEditing(message: string): void {
    setIsDeleting(false);
    setIsFinished(true);
    showToast({ message });
  }

  const form = useFormik({
    initialValues: createFormValues(paint),
    validate: createFormValidator(customPaintFormSchema),
    onSubmit: (submittedValues) =>
      save(async () => {
        const input = customPaintFormSchema.parse(submittedValues);
        await onSave(input);
        finishEditing(`Saved ${input.name}`);
      }),
  });
  const { values, errors, touched, submitCount } = form;
  const characterCount = countCharacters(normalizeName(values.name));
  const showsNameValidation = submitCount > 0 || characterCount > MAX_PAINT_NAME_LENGTH;

  // Focusing a field scrolls it into view, so its error is never off screen.
  async function submitPaint(): Promise<void> {
    if (isFinished) return;
    const currentErrors = await form.validateForm();
    if (currentErrors.name) nameInput.current?.focus();
    else if (currentErrors.pigments) pigmentsInput.current?.focus();
    await form.submitForm();
  }

  useEffect(() => {
    if (nameError) nameInput.current?.focus();
  }, [nameError]);

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  return (
    <Screen
      title={paint ? 'Edit paint' : 'New custom paint'}
      onBack={navigateBack}
      actions={
        paint && (
          <IconButton
            outlined
            icon={Trash}
            tone="danger"
            label="Delete paint"
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <>
          {saveError ? <Notice isError message={saveError} /> : null}
          <Button title="Save paint" onPress={submitPaint} busy={isSaving || isFinished} />
        </>
      }
    >
      <TextField
        ref={nameInput}
        label="Paint name"
        placeholder="As on the tube"
        value={values.name}
        onChangeText={(name) => {
          clearError();
          form.setFieldValue('name', name);
        }}
        error={nameError ?? (showsNameValidation ? errors.name : undefined)}
        counter={`${characterCount}/${MAX_PAINT_NAME_LENGTH}`}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitPaint}
      />
      <ColorFields values={values} onChangeHex={(hex) => form.setFieldValue('hex', hex, false)} />
      <TextField
        ref={pigmentsInput}
        label="Pigment codes"
        placeholder="PB29, PBr7"
        value={values.pigments}
        onChangeText={(pigments) => form.setFieldValue('pigments', pigments)}
        onBlur={() => form.setFieldTouched('pigments')}
        error={touched.pigments ? errors.pigments : undefined}
        hint={getPigmentHint(values.pigments)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PropertyFields
        values={values}
        onChange={(changes) => form.setValues((current) => ({ ...current, ...changes }), false)}
      />
      <DiscardGuard hasUnsavedEdits={form.dirty && !isFinished} />
      {paint && (
        <DeletePaintSheet
          visible={isDeleting}
          paint={paint}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => finishEditing(`Deleted ${paint.name}`)}
        />
      )}
    </Screen>
  );
}
