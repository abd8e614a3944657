import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import History from 'lucide-react-native/icons/history';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppContext } from '../../app-context.ts';
import { Icon } from '../../components/icon.tsx';
import { RADII, TEXT_STYLES } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

const TAB_BAR_HEIGHT = 62;
const TABS = [
  { name: 'index', title: 'Library', icon: LibraryBig },
  { name: 'discover', title: 'Discover', icon: Compass },
  { name: 'history', title: 'History', icon: History },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export const TabsLayout = observer(function TabsLayout(): ReactNode {
  const { settings } = useAppContext().stores;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!settings.get().hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.captionStrong,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <View style={[styles.iconPill, focused && { backgroundColor: colors.accentSoft }]}>
                <Icon source={icon} size={22} color={focused ? 'accent' : 'textSecondary'} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
});

const styles = StyleSheet.create({
  iconPill: { width: 56, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
