import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import type { IconSource } from '../../components/icon.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { useToast } from '../../components/use-toast.ts';
import { UNREADABLE_FILE_MESSAGE } from './import-messages.ts';

/** A row that opens the document picker, and then the import screen for the chosen file. */
export function PickFileItem(props: { title: string; subtitle: string; icon?: IconSource }): ReactNode {
  const { documentPicker } = useAppContext().services;
  const router = useRouter();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onSuccess: (path) => path && router.navigate({ pathname: '/import-file', params: { path } }),
    onError: () => showToast({ tone: 'warning', message: UNREADABLE_FILE_MESSAGE }),
  });
  return <ListItem {...props} hasChevron isDisabled={isPending} onPress={mutate} />;
}
