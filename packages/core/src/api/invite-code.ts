/** Crockford's Base32, which has no I, L, O or U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 16;

/** Ignores letter case, spaces and dashes, and reads the letters that look like 0 and 1 as those digits. */
export function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

/** `ABCD-EFGH-JKMN-PQRS` */
export function formatInviteCode(text: string): string {
  return normalizeInviteCode(text).replace(/.{4}(?!$)/g, '$&-');
}
