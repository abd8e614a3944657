/** Spreads `sentences` evenly over the fewest pages that hold at most `maxSentencesPerPage` each. */
export function distributeSentences(sentences: string[], maxSentencesPerPage: number): string[][] {
  const pageCount = Math.ceil(sentences.length / maxSentencesPerPage);
  const getStartIndex = (pageIndex: number): number => Math.ceil((pageIndex * sentences.length) / pageCount);
  return Array.from({ length: pageCount }, (_, index) =>
    sentences.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
}
