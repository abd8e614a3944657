import type { OwnTemplate, Template, TemplateSummary } from '@social-story/core/api/templates.ts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import {
  fetchOwnTemplates,
  fetchTemplate,
  fetchTemplateList,
  OWN_TEMPLATES_QUERY_KEY,
  TEMPLATE_LIST_QUERY_KEY,
  TEMPLATE_QUERY_KEY,
} from '../../api/templates.ts';
import { useAppContext } from '../../app-context.ts';

export function useTemplateList(query: string): UseInfiniteQueryResult<TemplateSummary[]> {
  const { api } = useAppContext();
  return useInfiniteQuery({
    queryKey: [...TEMPLATE_LIST_QUERY_KEY, query],
    queryFn: ({ pageParam, signal }: { pageParam: string | null; signal: AbortSignal }) =>
      fetchTemplateList(api, { query, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ templates }) => templates),
    placeholderData: keepPreviousData,
  });
}

/** The template that the route's `templateId` names. Call it from an `observer` component. */
export function useRouteTemplate(): UseQueryResult<Template> {
  const { api, stores } = useAppContext();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return useQuery({
    queryKey: [...TEMPLATE_QUERY_KEY, templateId],
    queryFn: ({ signal }) => fetchTemplate(api, templateId, signal),
    enabled: stores.session.account !== null,
  });
}

/** Call it from an `observer` component. */
export function useOwnTemplates(): UseQueryResult<OwnTemplate[]> {
  const { api, stores } = useAppContext();
  return useQuery({
    queryKey: OWN_TEMPLATES_QUERY_KEY,
    queryFn: ({ signal }) => fetchOwnTemplates(api, signal),
    enabled: stores.session.account !== null,
  });
}
