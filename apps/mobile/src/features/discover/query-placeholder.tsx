import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { SkeletonCards } from './skeleton-cards.tsx';
import { StartersPrompt } from './starters-prompt.tsx';

interface QueryPlaceholderProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands in for the data of a server query, and says why there is none. */
export const QueryPlaceholder = observer(function QueryPlaceholder({ query }: QueryPlaceholderProps): ReactNode {
  const { session, deviceStatus } = useAppContext().stores;
  const router = useRouter();
  if (!session.account) {
    return (
      <Banner
        message="Sign in to see this."
        action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
      />
    );
  }
  if (!deviceStatus.isOnline) {
    return <Banner tone="warning" icon={CloudOff} message="You're offline. This loads when you connect again." />;
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return <StartersPrompt symbolId="books" title="This template is gone" message="It is no longer in Discover." />;
  }
  return query.error ? <ErrorBanner error={query.error} onRetry={query.refetch} /> : <SkeletonCards cardCount={3} />;
});
