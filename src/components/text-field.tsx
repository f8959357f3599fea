import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, Text } from './text';
import { useThemeColors, useThemeColorScheme } from './theme/theme-provider';

type TextEntryProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** A themed input with no frame. The font size has no line height, which misaligns text on iOS. */
export function TextEntry({ label, className = '', ...inputProps }: TextEntryProps): ReactElement {
  const colors = useThemeColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.ink}
      keyboardAppearance={useThemeColorScheme()}
      className={`min-w-0 font-inter-400 text-[16px] text-ink outline-none ${className}`}
      {...inputProps}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

interface TextFieldProps extends TextEntryProps {
  error?: string;
  hint?: string;
  /** Shown beside the label, such as "12/60". */
  counter?: string;
}

export function TextField({ error, hint, counter, ...entryProps }: TextFieldProps): ReactElement {
  const borderClassName = error ? 'border-danger' : 'border-border focus:border-ink';
  const heightClassName = entryProps.multiline ? 'min-h-28' : 'min-h-12';
  return (
    <View className="gap-1.5">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="labelStrong" className="shrink">
          {entryProps.label}
        </Text>
        {counter !== undefined && (
          <Text variant="caption" tone="muted" tabular>
            {counter}
          </Text>
        )}
      </View>
      <TextEntry
        textAlignVertical={entryProps.multiline ? 'top' : 'center'}
        className={`rounded-button border bg-card px-3.5 py-3 ${heightClassName} ${borderClassName}`}
        {...entryProps}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
