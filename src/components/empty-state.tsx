import type { ReactElement, ReactNode } from 'react';
import { Image, View } from 'react-native';
import book from '../../assets/illustrations/book.png';
import error from '../../assets/illustrations/error.png';
import mix from '../../assets/illustrations/mix.png';
import palette from '../../assets/illustrations/palette.png';
import photo from '../../assets/illustrations/photo.png';
import search from '../../assets/illustrations/search.png';
import { Button } from './button';
import { Text } from './text';

const ILLUSTRATIONS = { book, error, mix, palette, photo, search };
const ILLUSTRATION_SIZE = { width: 180, height: 126 };
const TILT_STYLE = { transform: [{ rotate: '-2deg' }] };

interface EmptyStateProps {
  illustration: keyof typeof ILLUSTRATIONS;
  title: string;
  message?: string;
  action?: { title: string; onPress: () => void };
  /** Shown under the action. */
  children?: ReactNode;
}

/** Fills its parent. It also serves for error, no-results and not-found states. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 px-5 py-6">
      <View
        aria-hidden
        style={TILT_STYLE}
        className="overflow-hidden rounded-swatch border border-border"
      >
        <Image source={ILLUSTRATIONS[illustration]} style={ILLUSTRATION_SIZE} />
      </View>
      <View className="w-full max-w-[340px] gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="note" tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button title={action.title} onPress={action.onPress} className="min-w-48" />}
      {children}
    </View>
  );
}
