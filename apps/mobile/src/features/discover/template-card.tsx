import type { TemplateSummary } from '@social-story/core/api/templates.ts';
import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { formatCount } from '../../components/format-text.ts';
import { MaskedText } from '../../components/masked-text.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING, TINT_COLOR_TOKENS } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import { useColors } from '../../components/use-colors.ts';
import { TemplateMenu } from './template-menu.tsx';

const TINTS = Object.values(TINT_COLOR_TOKENS);

export function TemplateCard({ template, index }: { template: TemplateSummary; index: number }): ReactNode {
  const colors = useColors();
  const router = useRouter();
  const { id, title, situation, excerpt, pageCount, isOwn } = template;
  const hasDistinctSituation = situation !== '' && situation.toLowerCase() !== title.toLowerCase();
  const backgroundColor = colors[TINTS[index % TINTS.length] ?? 'surfaceMuted'];
  return (
    <Card style={styles.card}>
      <Touchable
        label={compact([`Preview ${title}`, hasDistinctSituation && situation, excerpt]).join(', ')}
        onPress={() => router.navigate(`/template/${id}`)}
        style={styles.summary}
      >
        <View style={styles.title}>
          <MaskedText text={title} variant="heading" />
          {hasDistinctSituation && (
            <Text variant="callout" color="textSecondary">
              {situation}
            </Text>
          )}
        </View>
        <View style={[styles.excerpt, { backgroundColor }]}>
          <Text numberOfLines={3}>“{excerpt}”</Text>
        </View>
      </Touchable>
      <Row isSpaceBetween isWrapping>
        <Text variant="callout" color="textSecondary">
          {formatCount(pageCount, 'page')}
          {isOwn && ' · Yours'}
        </Text>
        <Button
          label="Copy to my library"
          accessibilityLabel={`Copy to my library: ${title}`}
          icon={CopyPlus}
          variant="plain"
          isCompact
          onPress={() => router.navigate(`/template/${id}/copy`)}
        />
      </Row>
      <View style={styles.menu}>
        {/* The list recycles cards, and an open menu must not pass to another template. */}
        <TemplateMenu key={id} template={template} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.md, paddingTop: 0, paddingBottom: SPACING.xs },
  summary: { gap: SPACING.md, minHeight: MIN_TARGET_SIZE, paddingTop: SPACING.lg },
  title: { paddingRight: MIN_TARGET_SIZE - SPACING.md },
  excerpt: { padding: SPACING.md, borderRadius: RADII.field },
  menu: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
