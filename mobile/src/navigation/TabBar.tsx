import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CountBadge, Gradient, Icon, PressableArea, Text, type IconName } from '../components/ui';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../components/ui/useTabBarInset';
import { useToastClearance } from '../components/ui/useToastClearance';

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Listings: { active: 'home', inactive: 'home-outline' },
  Flatmates: { active: 'people', inactive: 'people-outline' },
  Map: { active: 'map', inactive: 'map-outline' },
  Chats: { active: 'chatbubbles', inactive: 'chatbubbles-outline' },
  Me: { active: 'person', inactive: 'person-outline' },
};

/** In a narrower window, five labels need the space of the side margins. */
const MIN_FULL_MARGIN_WIDTH = 360;

interface TabProps {
  name: string;
  routeKey: string;
  navigation: BottomTabBarProps['navigation'];
  isActive: boolean;
  badge?: number | string;
}

const Tab = memo(function Tab({
  name,
  routeKey,
  navigation,
  isActive,
  badge,
}: TabProps): ReactElement {
  const icons = TAB_ICONS[name];
  if (!icons) throw new Error(`TAB_ICONS has no entry for route name ${name}`);
  const isMapTab = name === 'Map';
  const stateColor = isActive ? 'primary' : 'muted';
  const color = isMapTab ? 'on-gradient' : stateColor;

  function selectTab(): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <PressableArea
      role="tab"
      label={badge ? `${name}, ${badge} unread` : name}
      aria-selected={isActive}
      // Five labels cannot grow with the font scale, so iOS magnifies one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={selectTab}
      className="flex-1 items-center justify-center"
    >
      {isMapTab && (
        <Gradient className="absolute aspect-square w-[84%] max-w-[54px] rounded-full" />
      )}
      <View>
        <Icon
          name={isActive ? icons.active : icons.inactive}
          color={color}
          size={isMapTab ? 21 : 24}
        />
        {badge !== undefined && (
          <CountBadge count={badge} className="absolute -top-1.5 left-4 border border-surface" />
        )}
      </View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </PressableArea>
  );
});

/** Uses hooks, so pass it as `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const bottom = useTabBarOffset();
  useToastClearance(bottom + TAB_BAR_HEIGHT);
  const marginClass = useWindowDimensions().width < MIN_FULL_MARGIN_WIDTH ? 'mx-1.5' : 'mx-4';

  return (
    <View
      role="tablist"
      className={`absolute flex-row rounded-full border border-border bg-surface px-1 shadow-floating ${marginClass}`}
      style={{ bottom, left: insets.left, right: insets.right, minHeight: TAB_BAR_HEIGHT }}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          routeKey={route.key}
          navigation={navigation}
          isActive={index === state.index}
          badge={descriptors[route.key]?.options.tabBarBadge}
        />
      ))}
    </View>
  );
}
