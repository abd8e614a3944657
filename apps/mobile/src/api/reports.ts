import type { GenerationReport, ReportReason } from '@social-story/core/api/reports.ts';
import type { ApiClient } from './api-client.ts';

export async function sendTemplateReport(api: ApiClient, templateId: string, reason: ReportReason): Promise<void> {
  await api.sendRequest({ method: 'POST', path: `/templates/${templateId}/reports`, body: { reason } });
}

export async function sendGenerationReport(api: ApiClient, body: GenerationReport): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/generation-reports', body });
}
