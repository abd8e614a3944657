const PHONE_STYLES = `
  /* A text input has no focus ring, and a multiline one grows with its text. */
  input, textarea { outline: none }
  textarea { field-sizing: content }

  /* A stack header shortens its title to make room for the buttons on either side. */
  div[style*="max-width"]:has(> h1:only-child) { flex-shrink: 1 }
  div:has(> div[style*="max-width"] > h1:only-child) > div:not(:has(> h1)) { min-width: max-content }
`;

/** Makes the browser's controls lay out as the phone's do. */
export function applyPhoneStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(PHONE_STYLES);
  document.adoptedStyleSheets.push(styleSheet);
}
