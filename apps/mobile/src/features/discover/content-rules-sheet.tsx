import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { Button } from '../../components/button.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { Text } from '../../components/text.tsx';

export function ContentRulesSheet({ onAccept, onClose }: { onAccept: () => void; onClose: () => void }): ReactNode {
  return (
    <BottomSheet title="Rules for templates" onClose={onClose}>
      <View>
        <ListItem
          icon={ShieldCheck}
          title="Keep children private"
          subtitle="Nothing that identifies a child. No contact details or links."
        />
        <ListItem
          icon={Heart}
          title="Be safe and kind"
          subtitle="No offensive words or harmful advice, such as punishment, restraint or cures."
        />
        <ListItem
          icon={Globe}
          title="Others can copy and change it"
          subtitle="You can withdraw it at any time. Their copies stay."
        />
      </View>
      <Text variant="callout" color="textSecondary">
        We may remove a template that breaks these rules, and stop its author from publishing.
      </Text>
      <Button label="Accept and publish" onPress={onAccept} />
      <Button label="Not now" variant="plain" onPress={onClose} />
    </BottomSheet>
  );
}
