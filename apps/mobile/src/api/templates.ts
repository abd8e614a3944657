import {
  ownTemplateListSchema,
  ownTemplateSchema,
  templateListSchema,
  templateSchema,
  type OwnTemplate,
  type Publication,
  type Template,
  type TemplateList,
} from '@social-story/core/api/templates.ts';
import type { ApiClient } from './api-client.ts';
import { API_QUERY_KEY } from './query-client.ts';

/** Followed by the search text. */
export const TEMPLATE_LIST_QUERY_KEY = [API_QUERY_KEY, 'template-list'];
/** Followed by the template's id. */
export const TEMPLATE_QUERY_KEY = [API_QUERY_KEY, 'template'];
export const OWN_TEMPLATES_QUERY_KEY = [API_QUERY_KEY, 'own-templates'];

export function fetchTemplateList(
  api: ApiClient,
  { query, cursor }: { query: string; cursor: string | null },
  signal?: AbortSignal,
): Promise<TemplateList> {
  const parameters = new URLSearchParams(cursor === null ? { query } : { query, cursor });
  return api.requestJson({ method: 'GET', path: `/templates?${parameters.toString()}`, signal }, templateListSchema);
}

export function fetchTemplate(api: ApiClient, templateId: string, signal?: AbortSignal): Promise<Template> {
  // templateId can come from a link.
  const path = `/templates/${encodeURIComponent(templateId)}`;
  return api.requestJson({ method: 'GET', path, signal }, templateSchema);
}

export async function fetchOwnTemplates(api: ApiClient, signal?: AbortSignal): Promise<OwnTemplate[]> {
  return (await api.requestJson({ method: 'GET', path: '/templates/mine', signal }, ownTemplateListSchema)).templates;
}

export function sendPublication(api: ApiClient, body: Publication): Promise<OwnTemplate> {
  return api.requestJson({ method: 'POST', path: '/templates', body }, ownTemplateSchema);
}

export async function sendWithdrawal(api: ApiClient, templateId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/templates/${templateId}` });
}
