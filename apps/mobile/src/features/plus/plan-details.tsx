import type { Account } from '@social-story/core/api/account.ts';
import { MONTHLY_CREDITS } from '@social-story/core/api/limits.ts';
import { format } from 'date-fns/format';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Column } from '../../components/column.tsx';
import { CreditTiles } from '../../components/credit-tiles.tsx';
import { formatCredits } from '../../components/format-text.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Note } from '../../components/note.tsx';
import { Text } from '../../components/text.tsx';

export function PlanDetails({ account, hasPlus }: { account: Account | null; hasPlus: boolean }): ReactNode {
  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="display" isCentered>
          {hasPlus ? 'You have Plus' : 'More stories with Plus'}
        </Text>
        <Text color="textSecondary" isCentered>
          {'Fresh credits every month.\nUnused ones do not carry over.'}
        </Text>
      </Column>
      <CreditTiles {...MONTHLY_CREDITS} period="a month" />
      {account && (
        <ListSection>
          <ListItem title="Credits left now" subtitle={formatCredits(account)} />
          {hasPlus && account.allowanceResetAt !== null && (
            <ListItem title="Credits reset on" subtitle={format(account.allowanceResetAt, 'MMM d, yyyy')} />
          )}
        </ListSection>
      )}
      <Note
        icon={Heart}
        text="Free without Plus: reading, writing by hand, symbols, your photos, exports, starters and the on-device writer."
      />
    </>
  );
}
