import { SentenceEditor } from './sentence-editor.ts';
import { StoryEditor, type EditorDependencies } from './story-editor.ts';
import { WritingTips } from './writing-tips.ts';

/** The state of one open Studio screen. */
export interface Studio {
  storyEditor: StoryEditor;
  sentenceEditor: SentenceEditor;
  tips: WritingTips;
}

export function createStudio(dependencies: EditorDependencies, storyId: string): Studio {
  const storyEditor = new StoryEditor(dependencies, storyId);
  return {
    storyEditor,
    sentenceEditor: new SentenceEditor(dependencies, storyEditor),
    tips: new WritingTips(storyEditor),
  };
}
