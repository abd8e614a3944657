import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js';

/** The countries whose national formats are tried. A number with a country code is found for any country. */
const COUNTRIES: CountryCode[] = ['US', 'GB', 'AU'];

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const DIGIT_WORD = new RegExp(`\\b(?:oh|${DIGIT_WORDS.join('|')})\\b`, 'g');
/** "03/14/2027", "2027-03-14" or "2026-2027" */
const DATE =
  /(?<![\d.-])(?:\d{1,2}[/.-]\d{1,2}[/.-](?:\d{2}){1,2}|\d{4}-\d{2}-\d{2}|20\d{2} ?[-/] ?20\d{2})(?![.-]?\d)/g;
/** "8.30-15.00" or "9:45" */
const TIME = /(?<![\d.-])\d{1,2}\.\d{2} ?- ?\d{1,2}\.\d{2}(?![.-]?\d)|\b\d{1,2}:\d{2}\b/g;
/** "5,000,000" or "1000000" */
const ROUND_NUMBER = /\b\d{1,3}(?:,000)+\b|\b\d0{6,}\b/g;
const NUMBER_SEQUENCE = /\d+(?:[ ,.()-]{1,4}\d+)*/g;
/** "555-0143", any ten digits in a row, or "1-800-example" */
const FORMATTED_NUMBER = /\b\d{3}[-.]\d{4}\b(?<!00)|(?:\d[ .()-]{0,3}){10}|\b1-8\d\d-[a-z\d-]{7}/;
/** Seven digits that the text calls a phone number: "call 555 0143", "5550143 is mom's number". */
const ANNOUNCED_NUMBER =
  /\b(?:call|text|phone|number|dial|ring|cell|mobile|tel|whatsapp)\b\D{0,30}(?:\d[ ,.()/-]{0,3}){7}|(?:\d[ ,.-]{0,2}){7}is \S+ (?:phone|number)/;

/** Whether the numbers rise or fall by a constant step, or repeat a short count such as "1 2 3 4 1 2 3 4". */
function isCounting(sequence: string): boolean {
  const numbers = sequence.split(/\D+/).map(Number);
  const [first = 0, second = 0] = numbers;
  const step = Math.abs(second - first);
  return (
    numbers.length > 2 &&
    numbers.slice(1).every((number, index) => number === first || Math.abs(number - (numbers[index] ?? 0)) === step)
  );
}

export function hasPhoneNumber(sentence: string): boolean {
  const text = sentence
    .toLowerCase()
    .replace(DIGIT_WORD, (word) => String(word === 'oh' ? 0 : DIGIT_WORDS.indexOf(word)))
    .replace(DATE, '_')
    .replace(TIME, '_')
    .replace(ROUND_NUMBER, '_')
    .replace(NUMBER_SEQUENCE, (sequence) => (isCounting(sequence) ? '_' : sequence));
  return (
    FORMATTED_NUMBER.test(text) ||
    ANNOUNCED_NUMBER.test(text) ||
    COUNTRIES.some((country) =>
      findPhoneNumbersInText(text, country).some(({ number }) => number.nationalNumber.length > 7),
    )
  );
}
