import { selectKeywords, toRequiredWords } from './keywords.js';

// A "plan" is the `keywords` that the next batch of a text search queries, and the `rareWords` that
// earlier batches revealed, latest first. Every plan finds all matches; plans differ in their reads.

const MAX_RARE_WORD_SHARE = 0.25;

export function createKeywordPlan(text, rareWords = []) {
  return { keywords: selectKeywords(text, rareWords), rareWords };
}

/** Returns `{ word, matchCount }` for the rarest word of `text` in `listings`, if it is rare. */
function findRareWord(text, listings) {
  return toRequiredWords(text)
    .map((word) => ({
      word,
      matchCount: listings.filter(({ keywords }) => keywords.includes(word)).length,
    }))
    .sort((a, b) => a.matchCount - b.matchCount)
    .find(({ matchCount }) => matchCount < listings.length * MAX_RARE_WORD_SHARE);
}

/** Returns a plan that skips most listings like the mismatches among `listings`, which `plan` read. */
export function refineKeywordPlan(plan, { text, listings }) {
  const rareWord = findRareWord(text, listings);
  if (!rareWord) return plan;

  const { word, matchCount } = rareWord;
  const nextPlan = createKeywordPlan(text, [...new Set([word, ...plan.rareWords])]);
  // No stem selects a word that has none or that shares it with a common word, but its prefix does.
  const needsPrefix = matchCount === 0 && nextPlan.keywords[0] === plan.keywords[0];
  return needsPrefix ? { ...nextPlan, keywords: [word] } : nextPlan;
}
