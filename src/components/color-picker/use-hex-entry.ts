import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { parseHexInput } from '@/domain/color/parse-hex-input';

const INVALID_HEX_MESSAGE = 'A hex colour has 3 or 6 characters from 0–9 and A–F, like #4C8C3A.';

interface Draft {
  text: string;
  /** The color that this draft selected. Any other `hex` comes from elsewhere and discards it. */
  selectedHex: string;
  /** Restored while `text` is invalid. Three digits do not replace it: they may be a prefix. */
  lastGoodHex: string;
  isSubmitted: boolean;
}

/** Applies a valid hex as it is typed; invalid text keeps the last good color. */
export function useHexEntry(
  hex: string,
  onChange: (hex: string) => void,
): { inputProps: TextInputProps; error: string | undefined } {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [previousHex, setPreviousHex] = useState(hex);
  if (hex !== previousHex) {
    setPreviousHex(hex);
    if (draft?.selectedHex !== hex) setDraft(null);
  }

  function handleChangeText(text: string): void {
    const parsedHex = parseHexInput(text);
    const isComplete = text.replace(/[\s#]/g, '').length >= 6;
    const lastGoodHex = (isComplete ? parsedHex : null) ?? draft?.lastGoodHex ?? hex;
    const selectedHex = parsedHex ?? lastGoodHex;
    setDraft({ text, selectedHex, lastGoodHex, isSubmitted: isComplete });
    if (selectedHex !== hex) onChange(selectedHex);
  }

  function finishEditing(): void {
    const isInvalid = draft !== null && parseHexInput(draft.text) === null;
    setDraft(isInvalid ? { ...draft, isSubmitted: true } : null);
  }

  return {
    inputProps: {
      value: draft?.text ?? hex,
      onChangeText: handleChangeText,
      onSubmitEditing: finishEditing,
      onBlur: finishEditing,
    },
    error:
      draft?.isSubmitted && parseHexInput(draft.text) === null ? INVALID_HEX_MESSAGE : undefined,
  };
}
