import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { IconButton } from './icon-button.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useColors } from './use-colors.ts';
import { useIsLargeText } from './use-is-large-text.ts';

/** A longer message takes the whole width, and its action goes below it. */
const MAX_INLINE_MESSAGE_LENGTH = 70;

const TONES = {
  info: { background: 'surfaceMuted', foreground: 'textSecondary', defaultIcon: Info },
  status: { background: 'accentSoft', foreground: 'textPrimary', defaultIcon: Info },
  warning: { background: 'warningSoft', foreground: 'warning', defaultIcon: CircleAlert },
} as const;

export interface BannerProps {
  message: string;
  /** A screen reader announces `status` and `warning` when they appear. */
  tone?: keyof typeof TONES;
  icon?: IconSource;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  onDismiss?: () => void;
}

export function Banner({ message, tone = 'info', icon, action, onDismiss }: BannerProps): ReactNode {
  const colors = useColors();
  const { background, foreground, defaultIcon } = TONES[tone];
  const isStacked = useIsLargeText() || message.length > MAX_INLINE_MESSAGE_LENGTH;
  useAnnouncement(tone === 'info' ? undefined : message);
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[background] }, onDismiss && styles.dismissible]}>
      <Icon source={icon ?? defaultIcon} color={foreground} />
      <Row isWrapping style={styles.content}>
        <Text
          role={tone === 'warning' ? 'alert' : undefined}
          variant="callout"
          color={foreground}
          style={[styles.message, isStacked && styles.stackedMessage]}
        >
          {message}
        </Text>
        {action && <Button {...action} variant="plain" isCompact />}
      </Row>
      {onDismiss && <IconButton label="Dismiss" icon={X} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADII.field },
  dismissible: { paddingRight: 0 },
  content: { flex: 1, rowGap: 0, justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexBasis: 130, paddingVertical: SPACING.md },
  stackedMessage: { flexBasis: '100%' },
});
