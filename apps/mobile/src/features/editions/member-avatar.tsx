import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon.tsx';
import { Text } from '../../components/text.tsx';
import type { ColorToken } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

const SIZE = 36;

export function MemberAvatar({ label, background }: { label: string; background: ColorToken }): ReactNode {
  const colors = useColors();
  const [initial] = label.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[background] }]}>
      {initial === undefined ? <Icon source={User} size={18} /> : <Text variant="calloutStrong">{initial}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { minWidth: SIZE, minHeight: SIZE, borderRadius: SIZE, alignItems: 'center', justifyContent: 'center' },
});
