import type { DraftAnswers, DraftRequest } from '@social-story/core/drafts/draft-schema.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/divider.tsx';
import { formatAgeBand } from '../../components/format-text.ts';
import { ListSection } from '../../components/list-section.tsx';
import { MaskedText } from '../../components/masked-text.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';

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
  return (
    <ListSection>
      {Object.values(getRequestRows(request)).map(
        ({ label, text }) =>
          text !== undefined && (
            <View key={label}>
              <Divider />
              <Row gap="md" style={styles.row}>
                <Text variant="callout" color="textSecondary" style={styles.label}>
                  {label}
                </Text>
                <MaskedText variant="calloutStrong" text={text} />
              </Row>
            </View>
          ),
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  label: { width: '32%', flexShrink: 0 },
});
