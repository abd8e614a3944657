import type { ReportReason } from '@social-story/core/api/reports.ts';
import type { OwnTemplate, Publication, TemplateList } from '@social-story/core/api/templates.ts';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { AUTHOR_BLOCKS_QUERY_KEY, createAuthorBlock, deleteAuthorBlock } from '../api/author-blocks.ts';
import { sendTemplateReport } from '../api/reports.ts';
import { OWN_TEMPLATES_QUERY_KEY, sendPublication, sendWithdrawal, TEMPLATE_LIST_QUERY_KEY } from '../api/templates.ts';
import type { Stores } from '../storage/load-stores.ts';
import type { Dependencies } from './dependencies.ts';

async function refreshLists(queryClient: QueryClient): Promise<void> {
  // An earlier search would show its outdated results while it loads again.
  queryClient.removeQueries({ queryKey: TEMPLATE_LIST_QUERY_KEY, type: 'inactive' });
  const queryKeys = [TEMPLATE_LIST_QUERY_KEY, OWN_TEMPLATES_QUERY_KEY, AUTHOR_BLOCKS_QUERY_KEY];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Takes the template out of Discover at once, without waiting for the lists to load again. */
function unlistTemplate(queryClient: QueryClient, templateId: string): void {
  function filterPage(page: TemplateList): TemplateList {
    return { ...page, templates: page.templates.filter(({ id }) => id !== templateId) };
  }

  queryClient.setQueriesData<InfiniteData<TemplateList>>(
    { queryKey: TEMPLATE_LIST_QUERY_KEY },
    (list) => list && { ...list, pages: list.pages.map(filterPage) },
  );
  void refreshLists(queryClient);
}

/** False for an unedited starter, a story shared by someone else, and one that another account left on the device. */
export function canPublishStory({ stories, session }: Stores, storyId: string): boolean {
  const record = stories.findRecord(storyId);
  if (!record?.sync) {
    return record !== undefined;
  }
  const isFromOtherAccount = session.account !== null && session.account.id !== record.sync.accountId;
  return record.sync.role === 'owner' && !isFromOtherAccount;
}

export async function publishTemplate(
  { api, queryClient }: Dependencies,
  publication: Publication,
): Promise<OwnTemplate> {
  const template = await sendPublication(api, publication);
  void refreshLists(queryClient);
  return template;
}

export async function withdrawTemplate({ api, queryClient }: Dependencies, templateId: string): Promise<void> {
  await sendWithdrawal(api, templateId);
  unlistTemplate(queryClient, templateId);
}

export async function reportTemplate(
  { api, queryClient }: Dependencies,
  templateId: string,
  reason: ReportReason,
): Promise<void> {
  await sendTemplateReport(api, templateId, reason);
  unlistTemplate(queryClient, templateId);
}

export async function blockAuthor({ api, queryClient }: Dependencies, templateId: string): Promise<void> {
  await createAuthorBlock(api, templateId);
  // Only the server knows the author's other templates, so no loaded list can be kept.
  void queryClient.resetQueries({ queryKey: TEMPLATE_LIST_QUERY_KEY });
  void queryClient.resetQueries({ queryKey: AUTHOR_BLOCKS_QUERY_KEY });
}

export async function unblockAuthor({ api, queryClient }: Dependencies, blockId: string): Promise<void> {
  await deleteAuthorBlock(api, blockId);
  await refreshLists(queryClient);
}
