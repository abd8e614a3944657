import type { DraftAnswers, DraftRequest } from '@social-story/core/drafts/draft-schema.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/divider.tsx';
import { formatAgeBand } from '../../components/format-text.ts';
import { ListSection } from '../../components/list-section.tsx';
import { MaskedText } from '../../components/masked-text.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { useIsLargeText } from '../../components/use-is-large-text.ts';

/** Keyed by every field of the request, so a new field does not compile until it is shown. */
type RequestRows = Record<
  keyof DraftAnswers | Exclude<keyof DraftRequest, 'answers'>,
  { label: string; text: string | undefined }
>;

function getRequestRows({ answers, ageBand }: DraftRequest): RequestRows {
  return {
    situation: { label: 'Situation', text: answers.situation },
    ageBand: { label: 'Age', text: formatAgeBand(ageBand) },
    place: { label: 'Place', text: answers.place },
    people: { label: 'People', text: answers.people?.join(', ') },
    steps: { label: 'Steps', text: answers.steps?.map((step, stepIndex) => `${stepIndex + 1}. ${step}`).join('\n') },
    hard: { label: 'May feel hard', text: answers.hard },
    helps: { label: 'What helps', text: answers.helps },
  };
}

export function DraftRequestSummary({ request }: { request: DraftRequest }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ListSection>
      {Object.values(getRequestRows(request)).map(
        ({ label, text }) =>
          text !== undefined && (
            <View key={label}>
              <Divider />
              <View style={[styles.field, !isLargeText && styles.row]}>
                <Text variant="callout" color="textSecondary" style={!isLargeText && styles.label}>
                  {label}
                </Text>
                <MaskedText variant="calloutStrong" text={text} />
              </View>
            </View>
          ),
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { width: '32%', flexShrink: 0 },
});
