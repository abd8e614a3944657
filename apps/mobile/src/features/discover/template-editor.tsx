import type { TemplateContent } from '@social-story/core/api/templates.ts';
import type { TextViolation } from '@social-story/core/api/text-violation.ts';
import { splitPersonalDetails } from '@social-story/core/templates/personal-details.ts';
import { joinTemplateText, type TemplateTextLocation } from '@social-story/core/templates/template-content.ts';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/banner.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { EditTextSheet } from './edit-text-sheet.tsx';
import { EditableTextItem } from './editable-text-item.tsx';

interface TemplateEditorProps {
  content: TemplateContent;
  personalWords: string[];
  violations: TextViolation[];
  isDisabled: boolean;
  onChangeText: (location: TemplateTextLocation, text: string) => void;
}

export function TemplateEditor({
  content,
  personalWords,
  violations,
  isDisabled,
  onChangeText,
}: TemplateEditorProps): ReactNode {
  const [editedItem, setEditedItem] = useState<{ location: TemplateTextLocation; text: string } | null>(null);
  const hasOneSentence = content.pages.flatMap(({ sentences }) => sentences).length === 1;
  const hasPersonalDetails = splitPersonalDetails(joinTemplateText(content), personalWords).some(
    ({ isPersonal }) => isPersonal,
  );

  function renderItem(location: TemplateTextLocation, text: string): ReactNode {
    return (
      <EditableTextItem
        key={JSON.stringify(location)}
        label={location.kind}
        text={text}
        variant={location.kind === 'title' ? 'heading' : 'body'}
        personalWords={personalWords}
        violations={violations}
        isDisabled={isDisabled}
        onPress={() => setEditedItem({ location, text })}
      />
    );
  }

  function saveText(location: TemplateTextLocation, text: string): void {
    setEditedItem(null);
    onChangeText(location, text);
  }

  return (
    <>
      {hasPersonalDetails && (
        <Banner
          icon={Highlighter}
          message="The underlined people and places come from your answers. Try general words, like “my teacher” or “school”."
        />
      )}
      <ListSection title="Title and situation">
        {renderItem({ kind: 'title' }, content.title)}
        {renderItem({ kind: 'situation' }, content.situation)}
      </ListSection>
      {content.pages.map(({ sentences }, pageIndex) => (
        <ListSection key={pageIndex} title={`Page ${pageIndex + 1}`}>
          {sentences.map(({ text }, sentenceIndex) => renderItem({ kind: 'sentence', pageIndex, sentenceIndex }, text))}
        </ListSection>
      ))}
      {editedItem && (
        <EditTextSheet
          field={editedItem.location.kind === 'sentence' && hasOneSentence ? 'onlySentence' : editedItem.location.kind}
          initialText={editedItem.text}
          onSave={(text) => saveText(editedItem.location, text)}
          onCancel={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
