import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from './user-actions.ts';

export function listShownTemplateTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Copy to my library: / })
    .map(({ props }) => String(props.accessibilityLabel).replace('Copy to my library: ', ''));
}

/** Searches the open Discover tab, and waits until it lists `expectedTitles` only. */
export async function searchTemplates(query: string, expectedTitles: string[]): Promise<void> {
  await fillField('Search templates', query);
  await waitFor(() => expect(listShownTemplateTitles()).toEqual(expectedTitles));
}

/** Completes the open preview of an account's first publication. */
export async function acceptRulesAndPublish(): Promise<void> {
  await pressButton('Publish');
  await pressButton('Accept and publish');
}
