import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 136;

interface Toast {
  message: string;
  action?: { title: string; onPress: () => void };
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** A toast appears behind an open Sheet: inside one, show a Notice instead. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

function ToastBar({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { message, action } = toast;
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(150)}
      style={{
        position: 'absolute',
        bottom,
        left: 20,
        right: 20,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View className="min-h-12 w-full max-w-[480px] flex-row items-center self-center rounded-button bg-ink">
        <Text role="alert" variant="label" tone="card" className="flex-1 px-4 py-3">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.title}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            className="min-h-12 justify-center px-4"
          >
            <Text variant="labelStrong" tone="card" className="underline">
              {action.title}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastBar toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}
