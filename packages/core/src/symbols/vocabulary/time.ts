import type { Vocabulary } from './vocabulary.ts';

export const TIME_VOCABULARY: Vocabulary = {
  concrete: {
    'timer-clock hourglass-not-done': 'timer, countdown, more minutes, minutes left',
    'hourglass-done': 'time is up',
    watch: 'a watch, wristwatch',
    ring: 'a ring',
  },
  action: {
    'hourglass-not-done timer-clock': 'wait, be patient, patience, patiently',
    'crescent-moon night-with-stars': 'night, nighttime, tonight, moon, overnight',
    'night-with-stars': 'the dark, get dark, is dark, be dark, darkness',
    'check-mark-button chequered-flag': 'all done',
    'shuffle-tracks-button': 'change of plan, plan change, transition',
  },
  ambiguous: {
    'sunrise sun': 'morning',
    sunset: 'evening',
    'mantelpiece-clock alarm-clock': 'clock, oclock, late, on time',
  },
  generic: {
    'timer-clock': 'minute, seconds',
    'mantelpiece-clock': 'hour, later, early, a while, take time, long time, how long',
    'spiral-calendar tear-off-calendar': 'tomorrow, week, weekend, month, year, date',
    'tear-off-calendar': 'monday, tuesday, wednesday, thursday, friday, saturday, sunday',
    sun: 'day, today, afternoon, warm',
    'check-mark-button': 'finish, done, complete, is over, end',
    'shuffle-tracks-button counterclockwise-arrows-button': 'change, different, switch',
    sparkles: 'new',
  },
};
