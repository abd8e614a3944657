/** The rules for tags, tips and symbol suggestions are English. */
export function hasWritingRules(language: string): boolean {
  return language === 'en';
}
