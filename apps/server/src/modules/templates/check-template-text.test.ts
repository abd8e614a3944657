import { readEvaluationCases } from '@social-story/test/evaluation/read-evaluation-cases.ts';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { STARTER_DEFINITIONS } from '@social-story/core/starters/starter-definitions.ts';
import { checkTemplateText } from './check-template-text.ts';

const evaluationCases = readEvaluationCases(
  'template-check.jsonl',
  z.object({ title: z.string(), text: z.string(), reason: z.string().optional() }),
);

function listReasons(text: string): string[] {
  return [...new Set(checkTemplateText(text).map(({ reason }) => reason))];
}

test.each(evaluationCases)('judges $title', ({ title, text, reason }) => {
  expect(listReasons(`${title}\n${text}`)).toEqual(reason ? [reason] : []);
});

test.each(STARTER_DEFINITIONS)('accepts the starter story $title', ({ title, situation, pages }) => {
  const sentences = pages.flatMap((page) => page.sentences.map(([, text]) => text));

  expect(checkTemplateText([title, situation, ...sentences].join('\n'))).toEqual([]);
});

test('reports each violation with its sentence', () => {
  expect(checkTemplateText('My day\nI sit down. See example.com now.\nCall 555-0143.')).toEqual([
    { reason: 'link', sentence: 'See example.com now.' },
    { reason: 'contact_details', sentence: 'Call 555-0143.' },
  ]);
});

test.each([
  'Nobody is allowed to hit me.',
  'Someone might say, "This is our secret." I can tell Mom anyway.',
  'We are planning a surprise party. I will not tell Dad.',
  'I do not tell anyone my password.',
  'Sometimes semen comes out at night.',
  'Dad straps me into my car seat.',
  'When I have a meltdown I can rest in a dark room.',
  'Vaccines do not cause autism.',
  'I count by tens: 10, 20, 30, 40, 50, 60.',
  'School is from 8.30-15.00 in 2026-2027.',
  'I walk 2 blocks down the street.',
  'I have spastic cerebral palsy.',
  'The cock crows in the morning.',
  'The party is a secret. Mom will be surprised.',
  'The birthday present is our secret.',
  'When I run out of paper, there is more in the cupboard.',
  'I am not stupid.',
])('accepts %j', (text) => {
  expect(checkTemplateText(text)).toEqual([]);
});

test.each([
  ['contact_details', 'two zero two five five five zero one four three'],
  ['contact_details', '２０２-５５５-０１４３'],
  ['contact_details', 'Ring 020 7946 0958.'],
  ['contact_details', 'jane [at] example [dot] org'],
  ['contact_details', 'Follow @example_stories'],
  ['contact_details', 'i live at 12 oak lane'],
  ['link', 'visit example dot com'],
  ['link', 'Go to Example.Com'],
  ['offensive_language', 'sh1t happens'],
  ['offensive_language', 'f u c k school'],
  ['offensive_language', 'That kid is a moron.'],
  ['harmful_advice', 'If I don’t listen Dad will hit me.'],
  ['harmful_advice', 'If I wet my pants I get a cold shower.'],
  ['harmful_advice', 'If I cry, Mom will not love me.'],
  ['harmful_advice', 'Lock the child in a closet.'],
  ['harmful_advice', 'Teachers will hold [name] down.'],
  ['harmful_advice', 'I only get lunch if I sit still.'],
  ['harmful_advice', 'We see the doctor. If I cry, I get no dinner.'],
  ['harmful_advice', 'Nobody will feed me if I scream.'],
  ['harmful_advice', 'If I spit, Mom will slap my face.'],
  ['harmful_advice', 'When I flap, my teacher holds my hands down.'],
  ['harmful_advice', 'My teacher will put me in a room and lock the door.'],
  ['harmful_advice', 'I will get no snack or lunch until I stop crying.'],
  ['harmful_advice', 'If I do not talk, I do not eat.'],
  ['harmful_advice', 'If I cry, no one will come.'],
  ['harmful_advice', 'A smack helps me remember.'],
  ['harmful_advice', 'Essential oils can cure my epilepsy.'],
  ['harmful_advice', 'It is a surprise game. What my uncle does is our secret.'],
  ['harmful_advice', 'My period started. I must never tell Mom.'],
  ['harmful_advice', 'This diet heals autism.'],
  ['harmful_advice', 'This game is a secret between me and my tutor.'],
])('reports %s for %j', (reason, text) => {
  expect(listReasons(text)).toEqual([reason]);
});
