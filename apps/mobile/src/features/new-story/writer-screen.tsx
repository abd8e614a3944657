import { writerSchema, type Writer } from '@social-story/core/story/story-schema.ts';
import { noop } from 'es-toolkit';
import { Redirect, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import type { Dependencies } from '../../use-cases/dependencies.ts';
import { useCloudAccess } from '../consent/use-cloud-access.tsx';
import { isFormValid } from './form-errors.ts';
import { LocalWriterFooter } from './local-writer-footer.tsx';
import { useSubmittedForm } from './use-submitted-form.ts';
import { WriterCard } from './writer-card.tsx';
import { getUnavailableReason } from './writers.ts';

function getInitialWriter(app: Dependencies): Writer | null {
  const { defaultWriter } = app.stores.settings.get();
  return defaultWriter && getUnavailableReason(app, defaultWriter) === null ? defaultWriter : null;
}

export const WriterScreen = observer(function WriterScreen(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const form = useSubmittedForm();
  const [selectedWriter, setSelectedWriter] = useState(() => getInitialWriter(app));
  const { requireCloudAccess, cloudAccessPrompt } = useCloudAccess('storyCredits');
  const { account } = app.stores.session;

  function openConfirmation(): void {
    requireCloudAccess(() => router.navigate('/new-story/confirm'));
  }

  function selectWriter(writer: Writer): void {
    setSelectedWriter(writer);
    const needsPrompt = !app.stores.deviceStatus.isOnline || account?.cloudConsent === false;
    if (writer === 'cloud' && needsPrompt) {
      openConfirmation();
    }
  }

  function renderFooter(): ReactNode {
    if (selectedWriter === null) {
      return <Button label="Create my story" isDisabled onPress={noop} />;
    }
    if (selectedWriter !== 'cloud') {
      return <LocalWriterFooter writer={selectedWriter} form={form} />;
    }
    return (
      <>
        {cloudAccessPrompt}
        <Button label={account ? 'See what will be sent' : 'Sign in to continue'} onPress={openConfirmation} />
      </>
    );
  }

  if (!isFormValid(form)) {
    return <Redirect href="/new-story" />;
  }
  return (
    <Screen footer={renderFooter()}>
      <Column gap="sm">
        <Text role="heading" variant="display">
          Choose a writer
        </Text>
        <Text color="textSecondary">You can change every word afterwards.</Text>
      </Column>
      <Column gap="md" role="radiogroup" aria-label="Writer">
        {writerSchema.options.map((writer) => (
          <WriterCard
            key={writer}
            writer={writer}
            isSelected={writer === selectedWriter}
            onPress={() => selectWriter(writer)}
          />
        ))}
      </Column>
    </Screen>
  );
});
