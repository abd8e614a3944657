export const ADVICE_NOTICE = 'This app does not diagnose or treat, and does not replace professional advice.';
