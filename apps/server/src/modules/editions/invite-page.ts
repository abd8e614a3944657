import { formatInviteCode, INVITE_CODE_LENGTH, normalizeInviteCode } from '@social-story/core/api/invite-code.ts';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { html, type Page } from '../../http/html.ts';

const APP_URL_SCHEME = 'socialstory';

/** Built from the URL alone: it neither uses the invitation nor reveals whether the code is valid. */
export function renderInvitePage(codeText: string): Page {
  if (normalizeInviteCode(codeText).length !== INVITE_CODE_LENGTH) {
    return {
      title: 'This link is incomplete',
      content: html`<p>Please ask the person who invited you to send it again.</p>`,
    };
  }
  const code = formatInviteCode(codeText);
  return {
    title: 'You are invited to a story',
    content: html`
      <p>Someone would like to share a private story with you.</p>
      <a class="button" href="${APP_URL_SCHEME}://invite/${code}">Open in the app</a>
      <p>If nothing opens, install Social Story Creator on your phone and enter this code:</p>
      <code>${code}</code>
      <p>An invitation is for one person, and lasts ${API_LIMITS.inviteTtlDays} days from when it was made.</p>
    `,
  };
}
