import type { ErrorCode } from '@social-story/core/api/errors.ts';
import { html, type Html, type Page } from '../../http/html.ts';

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'That does not look right. Please check what you typed.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  rate_limited: 'There were too many tries. Please come back later.',
  mail_unavailable: 'We could not send the email. Please try again in a few minutes.',
};

const SUBSCRIPTION_NOTICE = html`<p>
  If you have Plus, cancel it in the App Store or Google Play: deleting the account does not stop the payments. You can
  also restore it on a new account.
</p>`;

function renderError(errorCode: ErrorCode | undefined): Html | string {
  return errorCode
    ? html`<p role="alert">${ERROR_TEXTS[errorCode] ?? 'Something went wrong. Please try again.'}</p>`
    : '';
}

export function renderEmailPage(email = '', errorCode?: ErrorCode): Page {
  return {
    title: 'Delete your account',
    content: html`
      <p>
        This removes your synced stories, pictures, recordings and templates from our server, and ends your sharing. It
        cannot be undone. Your own stories stay on your phone.
      </p>
      ${SUBSCRIPTION_NOTICE} ${renderError(errorCode)}
      <form method="post" action="delete-account">
        <label for="email">The email address of your account</label>
        <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
        <button class="button">Send me a code</button>
      </form>
      <p>If your account has no email address, delete it in the app, under Settings.</p>
    `,
  };
}

export function renderCodePage(email = '', errorCode?: ErrorCode): Page {
  return {
    title: 'Enter your code',
    content: html`
      ${renderError(errorCode)}
      <form method="post" action="confirm-deletion">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">The six-digit code that we sent to ${email}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        <button class="button danger">Delete my account for good</button>
      </form>
      <p><a href="delete-account">Ask for a new code</a></p>
    `,
  };
}

export const DELETED_PAGE: Page = { title: 'Your account is deleted', content: SUBSCRIPTION_NOTICE };

export const NO_ACCOUNT_PAGE: Page = {
  title: 'This address has no account',
  content: html`<p>Nothing was deleted. <a href="delete-account">Try another address</a></p>`,
};
