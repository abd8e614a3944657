export interface SentenceWarning {
  ruleId:
    | 'second-person'
    | 'obligation-modal'
    | 'evaluative-term'
    | 'absolute-term'
    | 'predicted-emotion'
    | 'idiom'
    | 'behavior-suppression'
    | 'long-sentence';
  reason: string;
  rewrite: string | null;
}

export function checkSentence(text: string): SentenceWarning[] {
  if (!/\bmust\b/i.test(text)) {
    return [];
  }
  const rewrite = /\bmust (?:not|never|be|have)\b/i.test(text) ? null : text.replace(/\bmust\b/i, 'will try to');
  return [{ ruleId: 'obligation-modal', reason: '“Must” can feel like pressure.', rewrite }];
}
