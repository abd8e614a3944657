import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { RADII, type ColorToken } from './theme.ts';
import { useColors } from './use-colors.ts';

export function IconBadge({
  icon,
  background = 'accentSoft',
}: {
  icon: IconSource;
  background?: ColorToken;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon source={icon} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field },
});
