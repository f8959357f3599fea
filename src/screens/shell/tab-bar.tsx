import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTabSelection } from './use-tab-selection';

export const TABS = [
  { routeName: '(palette)', title: 'Palette', icon: Palette },
  { routeName: '(catalog)', title: 'Catalogue', icon: LayoutGrid },
  { routeName: '(mix)', title: 'Mix', icon: Blend },
  { routeName: '(reference)', title: 'Reference', icon: ImageIcon },
  { routeName: '(book)', title: 'Mixing Book', icon: BookOpen },
];

/** Five labels share the width, so they scale less than other text, as the platforms' own do. */
const MAX_LABEL_SCALE = 1.15;

interface TabButtonProps {
  title: string;
  icon: LucideIcon;
  index: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

const TabButton = memo(function TabButton({
  title,
  icon,
  index,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const tone = isSelected ? 'ink' : 'muted';
  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      className="min-w-[52px] grow items-center gap-0.5 pb-1.5 pt-1.5"
    >
      <View
        className={`rounded-full px-3.5 py-[3px] ${isSelected ? 'bg-sunken' : 'bg-transparent'}`}
      >
        <Icon icon={icon} size={22} tone={tone} />
      </View>
      <Text variant="micro" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [selectedIndex, selectTab] = useTabSelection({ state, navigation });
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1">
        {TABS.map(({ routeName, title, icon }, index) => (
          <TabButton
            key={routeName}
            title={title}
            icon={icon}
            index={index}
            isSelected={index === selectedIndex}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}
