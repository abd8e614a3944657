import { API_LIMITS, INITIAL_CREDITS, MONTHLY_CREDITS } from '@social-story/core/api/limits.ts';
import type { AppContext } from '../../context.ts';
import { html, type Page } from '../../http/html.ts';

export function renderTermsPage({ contactAddress }: AppContext): Page {
  return {
    title: 'Terms of use',
    content: html`
      <p>
        This app is a writing tool for adults. It does not diagnose or treat, and it does not replace professional
        advice. AI drafts and pictures can be wrong: review them before you read or share them.
      </p>
      <h2>Credits and Plus</h2>
      <p>
        Reading, writing by hand, your own photos and exports are free. An account starts with
        ${INITIAL_CREDITS.storyCredits} cloud stories and ${INITIAL_CREDITS.pictureCredits} pictures. A request that
        fails or is cancelled uses none.
      </p>
      <p>
        Plus adds ${MONTHLY_CREDITS.storyCredits} stories and ${MONTHLY_CREDITS.pictureCredits} pictures each billing
        month. Unused ones do not carry over. Plus renews each month, at the price shown when you buy it, until you
        cancel it in the App Store or Google Play. The store handles payments and refunds.
      </p>
      <h2>What you write and publish</h2>
      <p>
        Your stories are yours. When you publish a template, other users may read, copy and change it. You can withdraw
        it at any time, but their copies stay.
      </p>
      <p>
        A template must not identify a child, or contain contact details, links, offensive language or harmful advice.
        We may remove a template that does, and stop its author from publishing.
      </p>
      <h2>Contact</h2>
      <p>${contactAddress}</p>
      <p><a href="privacy">Privacy</a></p>
    `,
  };
}

export function renderPrivacyPage({ contactAddress, aiProviderName }: AppContext): Page {
  return {
    title: 'Privacy',
    content: html`
      <p>
        Your stories stay on your phone until you choose to sync, share or publish them. The app shows no advertising
        and does not track you.
      </p>
      <h2>What our server receives</h2>
      <ul>
        <li>
          <b>When you sign in:</b> your email address, unless you sign in with your phone alone. We keep it with your
          settings and credits. To limit abuse, we keep a scrambled form of your network and email addresses for about a
          day.
        </li>
        <li>
          <b>When you sync or share a story:</b> its text, the reader's name, your answers, pictures and recordings.
          Among users, only you and the people you invite can open it, and they do not get your private answers. It is
          not end-to-end encrypted.
        </li>
        <li>
          <b>When you use the cloud writer or generate a picture:</b> the text that you confirmed, without the reader's
          name. With your consent we pass it to ${aiProviderName ?? 'the AI provider that the app names'}. Photos and
          recordings are never passed on. We keep the result until your phone has it, or for
          ${API_LIMITS.generationResultTtlHours} hours.
        </li>
        <li>
          <b>When you publish, report or block:</b> the template's text, or what you reported or blocked. Other users
          never see who you are. A moderator reads what is reported.
        </li>
        <li><b>When you buy Plus:</b> the store's receipt. We never see your payment details.</li>
      </ul>
      <h2>Deleting your data</h2>
      <p>
        Deleting a story removes it from our server. A picture or recording that you take out of a story is removed
        after ${API_LIMITS.unreferencedMediaTtlDays} days. You can delete your account and its data in Settings or
        <a href="delete-account">on this site</a>. We keep the store's subscription number, with no link to your
        account, so that you can restore Plus. Backups hold deleted data until they are replaced.
      </p>
      <h2>Contact</h2>
      <p>${contactAddress}</p>
    `,
  };
}
