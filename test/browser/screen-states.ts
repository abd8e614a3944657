export interface ScreenState {
  name: string;
  /** `:story`, `:page` and `:template` are replaced with ids. */
  url: string;
  isSignedOut?: boolean;
  /** The buttons and options to press after opening `url`. */
  controlNames?: RegExp[];
  /** Shown once the state is reached. */
  expectedText: string;
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'Sign in', url: '/sign-in', isSignedOut: true, expectedText: 'Send me a code' },
  { name: 'Library', url: '/', expectedText: 'All readers' },
  { name: 'Starters', url: '/', controlNames: [/^Starters/], expectedText: '8 pages' },
  { name: 'Shared with me', url: '/', controlNames: [/^Shared with me/], expectedText: 'Nothing shared yet' },
  { name: 'Story menu', url: '/', controlNames: [/^Options for Going to the dentist/], expectedText: 'Duplicate' },
  { name: 'Archive', url: '/archive', expectedText: 'Nothing archived' },
  { name: 'New Story 1', url: '/new-story', expectedText: 'Who is it for?' },
  { name: 'New Story 2', url: '/new-story/events', expectedText: 'Step by step' },
  { name: 'New Story 3', url: '/new-story/feelings', expectedText: 'What helps?' },
  {
    name: 'Writer choice',
    url: '/new-story/writer',
    controlNames: [/^Write by hand/],
    expectedText: 'Create my story',
  },
  { name: 'Consent', url: '/new-story/writer', controlNames: [/^Cloud writer/], expectedText: 'Not now' },
  { name: 'Confirmation', url: '/new-story/confirm', expectedText: 'Send and write' },
  { name: 'Studio', url: '/story/:story', expectedText: 'Good balance' },
  { name: 'Studio editing', url: '/story/:story', controlNames: [/Descriptive$/], expectedText: 'Done' },
  { name: 'Details', url: '/story/:story/details', expectedText: 'Language' },
  { name: 'Reorder', url: '/story/:story/reorder', expectedText: 'Hold a page' },
  { name: 'Copy for another child', url: '/story/:story/copy', expectedText: 'Create copy' },
  { name: 'Symbols', url: '/story/:story/picture?pageId=:page', expectedText: 'Use this picture' },
  {
    name: 'Photo',
    url: '/story/:story/picture?pageId=:page',
    controlNames: [/^Photo$/],
    expectedText: 'Choose a photo',
  },
  {
    name: 'Cutout',
    url: '/story/:story/picture?pageId=:page',
    controlNames: [/^Cutout$/],
    expectedText: 'Choose a photo',
  },
  { name: 'Generate', url: '/story/:story/picture?pageId=:page', controlNames: [/^Generate$/], expectedText: 'Scene:' },
  { name: 'Scene plan', url: '/story/:story/scene-plan', expectedText: 'Line art' },
  { name: 'Cover', url: '/story/:story/cover', expectedText: 'Page 2' },
  { name: 'Narration', url: '/story/:story/narration?pageId=:page', expectedText: 'Replay' },
  { name: 'Activity', url: '/story/:story/activity?pageId=:page', controlNames: [/^Breath/], expectedText: 'Done' },
  { name: 'Reader', url: '/story/:story/read', expectedText: 'Hold to exit' },
  { name: 'Reader appearance', url: '/reader-appearance', expectedText: 'Text size' },
  { name: 'History', url: '/history', expectedText: 'Read today' },
  { name: 'Story history', url: '/story/:story/history', expectedText: 'Add a reminder' },
  { name: 'Reminder', url: '/story/:story/reminder', expectedText: 'Save reminder' },
  { name: 'Share', url: '/story/:story/share', expectedText: 'Share PDF' },
  { name: 'New invitation', url: '/story/:story/new-invite', expectedText: 'Create invitation' },
  { name: 'Join', url: '/invite', expectedText: 'Join story' },
  { name: 'Publish', url: '/story/:story/publish', expectedText: 'Page 1' },
  { name: 'Report', url: '/story/:story/report', expectedText: 'Send report' },
  { name: 'Import', url: '/import', expectedText: 'Choose a file' },
  { name: 'Paste text', url: '/import-text', expectedText: 'Preview pages' },
  { name: 'Backup', url: '/backup', expectedText: 'Create backup' },
  { name: 'Discover', url: '/discover', expectedText: 'Copy to my library' },
  { name: 'Discover signed out', url: '/discover', isSignedOut: true, expectedText: 'Sign in' },
  { name: 'Template', url: '/template/:template', expectedText: 'Copy to my library' },
  { name: 'Copy template', url: '/template/:template/copy', expectedText: 'symbols' },
  { name: 'My templates', url: '/my-templates', expectedText: 'Nothing published yet' },
  { name: 'Blocked authors', url: '/blocked-authors', expectedText: 'No one is blocked' },
  { name: 'Plus', url: '/plus', expectedText: 'Subscribe' },
  { name: 'Settings', url: '/settings', expectedText: 'Default writer' },
  { name: 'Licenses', url: '/licenses', expectedText: 'Fluent Emoji Flat' },
  { name: 'Not found', url: '/unknown', expectedText: 'Go to Library' },
];
