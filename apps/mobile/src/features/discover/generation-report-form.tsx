import { RATE_LIMITS } from '@social-story/core/api/limits.ts';
import type { ReportReason } from '@social-story/core/api/reports.ts';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import type { ApiErrorMessages } from '../../components/error-message.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { MaskedText } from '../../components/masked-text.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useToast } from '../../components/use-toast.ts';
import { reportGeneration, type ReportedContent } from '../../use-cases/report-generation.ts';
import { REPORT_REASONS } from './template-messages.ts';

const ERROR_MESSAGES: ApiErrorMessages = {
  rate_limited: `You can send up to ${RATE_LIMITS.reports.count} reports a day. Please try again tomorrow.`,
};

export const GenerationReportForm = observer(function GenerationReportForm({
  content,
}: {
  content: ReportedContent;
}): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useMutation({
    mutationFn: (reason: ReportReason) => reportGeneration(app, content, reason),
    onSuccess: () => showToast({ message: 'Report sent. Thank you.' }),
  });

  const sendButton = app.stores.session.account ? (
    <Button
      label="Send report"
      isDisabled={selectedReason === null || report.isSuccess}
      isLoading={report.isPending}
      onPress={() => selectedReason && report.mutate(selectedReason, { onSuccess: goBack })}
    />
  ) : (
    <Button label="Sign in to report" onPress={() => router.navigate('/sign-in')} />
  );

  return (
    <Screen
      title={content.image ? 'Report this picture' : 'Report this AI draft'}
      footer={
        <>
          <ErrorBanner error={report.error} messages={ERROR_MESSAGES} />
          {sendButton}
        </>
      }
    >
      <ListSection title="What is wrong with it?">
        {REPORT_REASONS.map(({ reason, title }) => (
          <ListItem
            key={reason}
            title={title}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListSection>
      <Column gap="sm">
        <Text role="heading" variant="calloutStrong" color="textSecondary">
          This is sent to a moderator with your reason
        </Text>
        <Card>
          {content.image && <PagePicture storyId={content.storyId} image={content.image} style={styles.picture} />}
          <MaskedText text={content.text} />
        </Card>
      </Column>
    </Screen>
  );
});

const styles = StyleSheet.create({ picture: { height: 200 } });
