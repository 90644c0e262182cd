import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Touch, Txt } from '../components/common';
import type { Kind } from '../config/kinds';
import { radius } from '../styles/theme';
import { themed } from '../styles/themed';

const tabs: Record<string, Kind> = {
  ArTab: { label: 'AR', icon: 'view-in-ar' },
  StreetTab: { label: 'Street', icon: 'storefront' },
  ParkTab: { label: 'Park', icon: 'park' },
  MapTab: { label: 'Map', icon: 'map' },
  MoreTab: { label: 'More', icon: 'more-horiz' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const current = index === state.index;
        const press = () => {
          // The current tab's stack hears this and returns to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: key,
            canPreventDefault: true,
          });
          if (!current) {
            navigation.navigate(name);
          }
        };
        return (
          <Touch
            key={key}
            role="tab"
            label={tabs[name].label}
            aria-selected={current}
            onPress={press}
            style={styles.tab}
          >
            <View style={[styles.icon, current && styles.current]}>
              <Icon
                name={tabs[name].icon}
                tone={current ? 'onBrand' : 'quiet'}
              />
            </View>
            <Txt
              variant="caption"
              tone={current ? 'text' : 'quiet'}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {tabs[name].label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themed(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  icon: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  current: { backgroundColor: palette.brand },
  label: { fontWeight: '600' },
}));
