import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { MAX_TAG_COUNT, normalizeTags, recipeFormSchema } from '@/domain/recipe';
import { createNameKey } from '@/domain/text';
import { useRecipeTags } from '@/hooks/use-recipes';

const MAX_OFFERED_TAG_COUNT = 10;
const TAG_SEPARATOR = /[,，、\n]/;

export interface TagDraft {
  addedTags: string[];
  /** Typed, and not yet a chip. */
  text: string;
}

export function listDraftTags({ addedTags, text }: TagDraft): string[] {
  return normalizeTags([...addedTags, ...text.split(TAG_SEPARATOR)]);
}

/** Turns the typed text into chips. Text that breaks a limit stays in the field for correction. */
function commitText(draft: TagDraft): TagDraft {
  const addedTags = listDraftTags(draft);
  return recipeFormSchema.shape.tags.safeParse(addedTags).success ? { addedTags, text: '' } : draft;
}

/** Returns the `earlierTags` that are not yet added and that contain the typed text. */
function listOfferedTags(earlierTags: string[], { addedTags, text }: TagDraft): string[] {
  if (addedTags.length >= MAX_TAG_COUNT) return [];
  const addedKeys = new Set(addedTags.map(createNameKey));
  const typedKey = createNameKey(text);
  return earlierTags
    .filter((tag) => {
      const key = createNameKey(tag);
      return !addedKeys.has(key) && key.includes(typedKey);
    })
    .slice(0, MAX_OFFERED_TAG_COUNT);
}

interface TagFieldProps {
  draft: TagDraft;
  onChange: (draft: TagDraft) => void;
  error: string | undefined;
}

export function TagField({ draft, onChange, error }: TagFieldProps): ReactElement {
  const { addedTags } = draft;
  const offeredTags = listOfferedTags(useRecipeTags().data ?? [], draft);

  function changeText(text: string): void {
    const nextDraft = { addedTags, text };
    onChange(TAG_SEPARATOR.test(text.slice(-1)) ? commitText(nextDraft) : nextDraft);
  }

  return (
    <View className="gap-1.5">
      <TextField
        label="Tags"
        placeholder="sky, foliage…"
        value={draft.text}
        onChangeText={changeText}
        counter={`${listDraftTags(draft).length}/${MAX_TAG_COUNT}`}
        error={error}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={draft.text === '' ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => onChange(commitText(draft))}
      />
      {addedTags.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {addedTags.map((tag) => (
            <Chip
              key={tag}
              title={tag}
              label={`Remove tag ${tag}`}
              trailingIcon={X}
              onPress={() =>
                onChange({ ...draft, addedTags: addedTags.filter((other) => other !== tag) })
              }
            />
          ))}
        </View>
      )}
      {offeredTags.length > 0 && (
        <View className="gap-0.5 pt-1">
          <Text variant="caption" tone="muted">
            Used before
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {offeredTags.map((tag) => (
              <Chip
                key={tag}
                title={tag}
                label={`Add tag ${tag}`}
                leading={<Icon icon={Plus} size={14} tone="muted" />}
                onPress={() => onChange({ addedTags: [...addedTags, tag], text: '' })}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
