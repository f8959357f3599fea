import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { STAINING_TEXTS, TRANSPARENCY_TEXTS } from '@/domain/catalog/paint-properties';
import { STAINING_LEVELS } from '@/domain/paint';
import type { PaintFormValues } from './form-values';

const TRANSPARENCY_OPTIONS = [
  { value: 'transparent', title: 'Transparent' },
  { value: 'semi', title: 'Semi' },
  { value: 'opaque', title: 'Opaque' },
] as const;

const SPECIAL_TYPE_OPTIONS = [
  { value: 'none', title: 'None' },
  { value: 'iridescent', title: 'Iridescent' },
  { value: 'pearlescent', title: 'Pearlescent' },
] as const;

const LIGHTFAST_OPTIONS = [
  { value: 'unrated', title: 'Not rated' },
  { value: 'I', title: 'I' },
  { value: 'II', title: 'II' },
  { value: 'III', title: 'III' },
  { value: 'IV', title: 'IV' },
] as const;

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
}

function ChoiceField<Value extends string>({
  hint,
  ...controlProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="labelStrong">{controlProps.label}</Text>
      <SegmentedControl {...controlProps} />
      {hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface PropertyFieldsProps {
  values: PaintFormValues;
  onChange: (changes: Partial<PaintFormValues>) => void;
}

export function PropertyFields({ values, onChange }: PropertyFieldsProps): ReactElement {
  return (
    <>
      <ChoiceField
        label="Transparency"
        options={TRANSPARENCY_OPTIONS}
        value={values.transparency}
        onChange={(transparency) => onChange({ transparency })}
        hint={TRANSPARENCY_TEXTS[values.transparency].explanation}
      />
      <ChoiceField
        label="Staining"
        options={STAINING_LEVELS.map((value) => ({ value, title: STAINING_TEXTS[value].value }))}
        value={values.staining}
        onChange={(staining) => onChange({ staining })}
        hint={STAINING_TEXTS[values.staining].explanation}
      />
      <SwitchRow
        title="Granulating"
        description="It settles into the paper’s grain as it dries."
        value={values.granulating}
        onChange={(granulating) => onChange({ granulating })}
      />
      <ChoiceField
        label="Special effect"
        options={SPECIAL_TYPE_OPTIONS}
        value={values.specialType}
        onChange={(specialType) => onChange({ specialType })}
      />
      <ChoiceField
        label="Lightfastness"
        options={LIGHTFAST_OPTIONS}
        value={values.lightfast ?? 'unrated'}
        onChange={(rating) => onChange({ lightfast: rating === 'unrated' ? null : rating })}
        hint="From I, the most lasting, to IV, which fades quickly."
      />
    </>
  );
}
