import type { FastifyReply } from 'fastify';

/** Markup that is safe to send. */
export interface Html {
  markup: string;
}

export interface Page {
  title: string;
  content: Html;
}

function toMarkup(value: string | number | Html): string {
  if (typeof value === 'object') {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except another `Html`. */
export function html(strings: TemplateStringsArray, ...values: (string | number | Html)[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

const PAGE_STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --background: #faf6ef;
    --surface: #ffffff;
    --text: #242e2d;
    --accent: #1d6560;
    --danger: #a8382c;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #171c1c;
      --surface: #232a2a;
      --text: #f2ede3;
      --accent: #8fd0c4;
      --danger: #f5a498;
    }
  }
  body {
    max-width: 36rem;
    margin: 0 auto;
    padding: 1.5rem;
    background: var(--background);
    color: var(--text);
    font:
      1.1rem/1.5 system-ui,
      sans-serif;
    overflow-wrap: break-word;
  }
  h1,
  h2 {
    line-height: 1.2;
  }
  li {
    margin-bottom: 0.6rem;
  }
  input,
  button {
    font-family: inherit;
  }
  a {
    color: var(--accent);
  }
  input,
  code,
  .button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin: 0.5rem 0 1rem;
    padding: 0.8rem;
    border: 1px solid;
    border-radius: 0.8rem;
    background: var(--surface);
    color: inherit;
    font-size: inherit;
  }
  code,
  .button {
    border: 0;
    font-weight: bold;
    text-align: center;
    text-decoration: none;
  }
  code {
    user-select: all;
  }
  .button {
    background: var(--accent);
    color: var(--surface);
  }
  .danger {
    background: var(--danger);
  }
  [role='alert'] {
    color: var(--danger);
  }
</style>`;

export function sendPage(reply: FastifyReply, { title, content }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Social Story Creator</title>
        ${PAGE_STYLE}
      </head>
      <body>
        <header>Social Story Creator</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
