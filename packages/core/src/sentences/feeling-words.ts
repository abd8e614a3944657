import { joinAlternatives } from './words.ts';

/** A regular expression source: adjectives for what a person feels. */
export const FEELING = joinAlternatives(`
  afraid, amazed, angry, annoyed, anxious, ashamed, bored, calm(?:er)?, cheerful, comfortable, confident, confused,
  cranky, cross, curious, delighted, disappointed, dizzy, eager, embarrassed, excited, exhausted, frightened,
  frustrated, furious, glad, grateful, grumpy, guilty, happy, happier, happiest, homesick, hopeful, hungry, impatient,
  interested, irritated, jealous, left out, lonely, mad, miserable, moody, nervous, overwhelmed, pleased, proud,
  puzzled, queasy, relaxed, relieved, restless, sad, scared, self-conscious, shocked, shy, sleepy, startled, stressed,
  surprised, tense, terrified, thankful, thirsty, thrilled, tired, uncomfortable, uneasy, unhappy, unsure, upset,
  worried
`);

/** A regular expression source: adverbs between a verb and its adjective, each followed by a space. */
export const DEGREE_ADVERBS = `(?:${joinAlternatives(`
  not, very, so, too, just, still, also, always, often, sometimes, quite, all, both, more, most, less, much, extra,
  super, pretty, a little, a bit, a little bit, kind of, \\w{3,12}ly
`)} ){0,3}`;
