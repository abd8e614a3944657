import { getPagesRatio } from '@social-story/core/sentences/sentence-ratio.ts';
import { listOrdinaryPages } from '@social-story/core/story/story-content.ts';
import { hasWritingRules } from '@social-story/core/story/story-language.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { Banner } from '../../components/banner.tsx';
import { RatioMeter } from '../../components/ratio-meter.tsx';

export function StoryBalance({ story }: { story: Story }): ReactNode {
  const ratio = getPagesRatio(listOrdinaryPages(story));
  // Without automatic tags, a balanced ratio may only mean that nothing has been tagged.
  if (!hasWritingRules(story.language) && ratio.isBalanced) {
    return (
      <Banner
        icon={Languages}
        message={`Tags are set by hand in this language: ${ratio.describingCount} describing, ${ratio.directingCount} directing.`}
      />
    );
  }
  return <RatioMeter {...ratio} />;
}
