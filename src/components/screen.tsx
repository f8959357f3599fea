import {
  createContext,
  useContext,
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** True inside the tabs, where the tab bar already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

/** Leaves room for a field's error message between the field and the keyboard. */
const FOCUSED_FIELD_MARGIN = 48;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

interface ScreenProps extends ScreenHeaderProps {
  /**
   * By default the content scrolls, inside 20-point margins with 16-point gaps. Pass false for a
   * list or a canvas, which then fills the screen and sets its own margins.
   */
  scrolls?: boolean;
  /** The main action. It stays above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  scrolls = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(HasTabBarContext) ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  // The tap that opens a screen renders only its header and footer. The content follows in a
  // background render, so the navigation starts at once.
  const showsContent = useDeferredValue(true, false);
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: bottomInset,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="w-full max-w-content flex-1 self-center">
        <ScreenHeader {...headerProps} />
        {scrolls && showsContent ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={SCROLL_CONTENT_STYLE}
          >
            <View className="grow gap-4 px-5 pb-6">{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{showsContent && children}</View>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              className="gap-2 bg-background px-5 pb-3 pt-2"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}
