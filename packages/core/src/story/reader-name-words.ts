import { createWordSet } from '../sentences/words.ts';

/** Given names and surnames that are ordinary words when written in lower case. */
export const COMMON_WORD_NAMES = createWordSet(`
  ace alma amber an angel apple april archer art ash aspen august aurora autumn baker ball banks barber basil bay bear
  bell berry bill bird birdie black blaze blessing blossom blue bob book boy brook brooks brown buck bud buddy bush
  butler can candy carol carpenter cash cat cedar chance charity chase cherry child chip chuck cielo clay clementine
  cliff clover colt cook coral cricket cross cruz crystal daisy dash dawn day dean destiny diamond do dot dove dream
  drew duke dulce dusty early east ebony echo ember emerald estrella eve ever faith fern field fields finch fisher
  fleur flint flor flower flowers forest foster fox frank gem gene ginger glory gold good grace grant gray green grey
  guy hall harmony haven hawk hazel he heath heather heaven hero hill holly honesty honey honor hope house hunt hunter
  indigo iris ivory ivy jack jade jasmine jay jet jewel journey joy june juniper justice key king kit kitty knight
  lake lane lark legend liberty lily link little long love lucky luna luz major man maple mar march mark mat max may
  meadow melody mercy miles miracle misty moon moss my name nick noble north nova ocean olive opal page paloma park
  parks pat patience paz peace pearl penny pepper petal phoenix pierre pip piper poppy porter precious price prince
  princess promise queen rain raven ray red reed reign rice rich ridge river rivers rob robin rock rocky rod rosa rose
  rosemary royal ruby rusty sage sailor sandy scarlet scout serenity shepherd short skip sky small snow so sol son
  song sparrow spring star sterling stone storm story strong sue summer sun sunny swift tan teddy the tiger to trinity
  true van violet wade walker wall ward waters wells west white will willow win winter wolf wood woods wren young
`);

/** Parts of a full name that identify nobody on their own. */
export const NAME_PARTICLES = createWordSet(`
  al and bin bint da das de del della den der di do dos du el ibn ii iii jr la las le los of sr st the van von
`);

/** Words that look like another name with a possessive "s" typed without its apostrophe. */
export const WORDS_ENDING_IN_S = createWordSet(`
  adams alexis always andreas andres carlos does douglas edwards elias evans iris james jess jonas jules less louis
  lucas lukas marcos matias mattias miles nicolas nikolas roberts ross tess this thomas tobias tomas williams
`);
