import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './icon-button';
import { Text } from './text';
import { ThemeProvider, useThemeColorScheme } from './theme/theme-provider';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;
const FILL_STYLE = { flex: 1 };
const PANEL_STYLE = { flexShrink: 1 };

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, { duration: 220 })), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dismissGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });

  return (
    <Animated.View style={[PANEL_STYLE, offsetStyle]}>
      <View
        className="w-full max-w-content shrink self-center rounded-t-[24px] border-t border-border bg-background"
        style={{ paddingBottom: insets.bottom + 12 }}
        onAccessibilityEscape={onClose}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false} className="pb-1 pl-5 pr-2 pt-2">
            <View className="mr-3 h-1 w-9 self-center rounded-full bg-border" />
            <View className="flex-row items-center gap-2">
              <Text role="heading" variant="heading" className="flex-1 py-2">
                {title}
              </Text>
              <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-2">
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * A bottom sheet. iOS cannot present a modal while another is closing, so a flow with several
 * steps (menu, then rename or confirm) uses one Sheet and changes its title and children.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const colorScheme = useThemeColorScheme();
  const insets = useSafeAreaInsets();
  // The caller's state is usually cleared on close; the sheet fades out with its last content.
  const [lastVisibleProps, setLastVisibleProps] = useState<SheetProps | null>(null);
  if (props.visible && props !== lastVisibleProps) setLastVisibleProps(props);
  if (!lastVisibleProps) return null;

  return (
    <Modal
      visible={props.visible}
      onRequestClose={props.onClose}
      aria-label={lastVisibleProps.title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={FILL_STYLE}>
        <ThemeProvider colorScheme={colorScheme} className="flex-1 bg-black/50">
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={FILL_STYLE}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={props.onClose}
              className="grow"
              style={{ minHeight: insets.top + 24 }}
            />
            <SheetPanel {...lastVisibleProps} />
          </KeyboardAvoidingView>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
