import type { StarterDefinition } from './starter-definition.ts';
import { ASKING_FOR_A_BREAK_STARTER } from './stories/asking-for-a-break.ts';
import { BATH_STARTER } from './stories/bath.ts';
import { BEDTIME_STARTER } from './stories/bedtime.ts';
import { BODY_CHANGES_STARTER } from './stories/body-changes.ts';
import { BRUSHING_TEETH_STARTER } from './stories/brushing-teeth.ts';
import { CHANGED_PLANS_STARTER } from './stories/changed-plans.ts';
import { DENTIST_STARTER } from './stories/dentist.ts';
import { DOCTOR_STARTER } from './stories/doctor.ts';
import { DROP_OFF_STARTER } from './stories/drop-off.ts';
import { FEELING_ANGRY_STARTER } from './stories/feeling-angry.ts';
import { FIRE_DRILL_STARTER } from './stories/fire-drill.ts';
import { FLYING_STARTER } from './stories/flying.ts';
import { GROUP_CHATS_STARTER } from './stories/group-chats.ts';
import { HAIRCUT_STARTER } from './stories/haircut.ts';
import { INJECTION_STARTER } from './stories/injection.ts';
import { JOINING_PLAY_STARTER } from './stories/joining-play.ts';
import { LOSING_A_GAME_STARTER } from './stories/losing-a-game.ts';
import { LOUD_PLACES_STARTER } from './stories/loud-places.ts';
import { LUNCHROOM_STARTER } from './stories/lunchroom.ts';
import { MEDICINE_STARTER } from './stories/medicine.ts';
import { NEW_BABY_STARTER } from './stories/new-baby.ts';
import { NEW_FOODS_STARTER } from './stories/new-foods.ts';
import { NEW_SCHOOL_STARTER } from './stories/new-school.ts';
import { PARTY_STARTER } from './stories/party.ts';
import { PERIODS_STARTER } from './stories/periods.ts';
import { PERSONAL_SPACE_STARTER } from './stories/personal-space.ts';
import { SAYING_NO_STARTER } from './stories/saying-no.ts';
import { SCHOOL_BUS_STARTER } from './stories/school-bus.ts';
import { SHOPPING_STARTER } from './stories/shopping.ts';
import { SHOWERING_AND_DEODORANT_STARTER } from './stories/showering-and-deodorant.ts';
import { STOPPING_AN_ACTIVITY_STARTER } from './stories/stopping-an-activity.ts';
import { SUBSTITUTE_TEACHER_STARTER } from './stories/substitute-teacher.ts';
import { TAKING_THE_BUS_ALONE_STARTER } from './stories/taking-the-bus-alone.ts';
import { TAKING_TURNS_STARTER } from './stories/taking-turns.ts';
import { TOILET_STARTER } from './stories/toilet.ts';
import { WAITING_STARTER } from './stories/waiting.ts';

/** In display order. */
export const STARTER_DEFINITIONS: StarterDefinition[] = [
  DENTIST_STARTER,
  DOCTOR_STARTER,
  INJECTION_STARTER,
  HAIRCUT_STARTER,
  MEDICINE_STARTER,
  TOILET_STARTER,
  BRUSHING_TEETH_STARTER,
  BATH_STARTER,
  BEDTIME_STARTER,
  NEW_FOODS_STARTER,
  NEW_SCHOOL_STARTER,
  DROP_OFF_STARTER,
  SCHOOL_BUS_STARTER,
  FIRE_DRILL_STARTER,
  SUBSTITUTE_TEACHER_STARTER,
  LUNCHROOM_STARTER,
  STOPPING_AN_ACTIVITY_STARTER,
  CHANGED_PLANS_STARTER,
  WAITING_STARTER,
  FEELING_ANGRY_STARTER,
  LOUD_PLACES_STARTER,
  ASKING_FOR_A_BREAK_STARTER,
  TAKING_TURNS_STARTER,
  JOINING_PLAY_STARTER,
  LOSING_A_GAME_STARTER,
  PERSONAL_SPACE_STARTER,
  PARTY_STARTER,
  SHOPPING_STARTER,
  FLYING_STARTER,
  NEW_BABY_STARTER,
  BODY_CHANGES_STARTER,
  PERIODS_STARTER,
  SHOWERING_AND_DEODORANT_STARTER,
  GROUP_CHATS_STARTER,
  SAYING_NO_STARTER,
  TAKING_THE_BUS_ALONE_STARTER,
];
