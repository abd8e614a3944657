import type { ReactNode } from 'react';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Screen } from '../../components/screen.tsx';

const CREDITS = [
  { title: 'Fluent Emoji Flat', subtitle: 'Symbols © Microsoft Corporation. MIT License.' },
  { title: 'Emojibase', subtitle: 'Symbol keywords © Miles Johnson. MIT License. Based on data © Unicode, Inc.' },
  { title: 'Lucide', subtitle: 'Icons © Lucide contributors. ISC License.' },
  { title: 'Atkinson Hyperlegible Next', subtitle: 'Typeface by the Braille Institute. SIL Open Font License 1.1.' },
];

export function LicensesScreen(): ReactNode {
  return (
    <Screen title="Credits and licenses">
      <ListSection>
        {CREDITS.map((credit) => (
          <ListItem key={credit.title} {...credit} />
        ))}
      </ListSection>
    </Screen>
  );
}
