import type { Account } from '@social-story/core/api/account.ts';
import type { Writer } from '@social-story/core/story/story-schema.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { ChoiceCard } from '../../components/choice-card.tsx';
import { Column } from '../../components/column.tsx';
import { IconBadge } from '../../components/icon-badge.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { getUnavailableReason, WRITERS } from './writers.ts';

function formatCost(writer: Writer, account: Account | null): string {
  if (writer !== 'cloud') {
    return 'Free · Works offline';
  }
  return account ? `Uses 1 credit · ${account.storyCredits} left` : 'Uses 1 credit · Needs an account';
}

interface WriterCardProps {
  writer: Writer;
  isSelected: boolean;
  onPress: () => void;
}

export const WriterCard = observer(function WriterCard({ writer, isSelected, onPress }: WriterCardProps): ReactNode {
  const app = useAppContext();
  const { title, description, icon, tint } = WRITERS[writer];
  const unavailableReason = getUnavailableReason(app, writer);
  const isAvailable = unavailableReason === null;
  const cost = formatCost(writer, app.stores.session.account);
  return (
    <ChoiceCard
      label={`${title}. ${unavailableReason ?? `${description} ${cost}`}`}
      isSelected={isSelected}
      isDisabled={!isAvailable}
      onPress={onPress}
    >
      <Row gap="md" style={styles.content}>
        <IconBadge icon={icon} background={isAvailable ? tint : 'divider'} />
        <Column gap="xs" isFlexible>
          <Text variant="heading" color={isAvailable ? 'textPrimary' : 'textSecondary'} style={styles.title}>
            {title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {unavailableReason ?? description}
          </Text>
          {isAvailable && (
            <Text variant="calloutStrong" color="accent">
              {cost}
            </Text>
          )}
        </Column>
      </Row>
    </ChoiceCard>
  );
});

const styles = StyleSheet.create({ content: { alignItems: 'flex-start' }, title: { paddingRight: SPACING.xl } });
