import { selectKeywords, toRequiredWords } from './keywords.js';

// A "plan" is the `keywords` that the next batch of a text search queries, and the `rareWords` that
// earlier batches revealed, latest first. Every plan finds all matches; plans differ in their reads.

const MAX_RARE_WORD_SHARE = 0.25;

export function createKeywordPlan(text, rareWords = []) {
  return { keywords: selectKeywords(text, rareWords), rareWords };
}

function countMatches(listings, word) {
  return listings.filter(({ keywords }) => keywords.includes(word)).length;
}

/** Returns the words of `text` that few of `listings` have, rarest first. */
function listRareWords(text, listings) {
  return toRequiredWords(text)
    .filter((word) => countMatches(listings, word) < listings.length * MAX_RARE_WORD_SHARE)
    .sort((a, b) => countMatches(listings, a) - countMatches(listings, b));
}

/** Returns the plan for the batch after `listings`, which `plan` read. */
export function refineKeywordPlan(plan, { text, listings }) {
  const batchRareWords = listRareWords(text, listings);
  const nextPlan = createKeywordPlan(text, [...new Set([...batchRareWords, ...plan.rareWords])]);
  const hasNewStems = nextPlan.keywords[0] !== selectKeywords(text, plan.rareWords)[0];
  if (hasNewStems) return nextPlan;

  // Only its prefix selects a word that has no stem or shares it with a common word.
  const missingWord = batchRareWords.find((word) => countMatches(listings, word) === 0);
  return { ...nextPlan, keywords: missingWord ? [missingWord] : plan.keywords };
}
