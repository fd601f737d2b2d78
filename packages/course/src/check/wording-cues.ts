export type OptionPredicate = (optionText: string, prompt: string) => boolean;

function createPatternPredicate(pattern: RegExp): OptionPredicate {
  return (optionText) => pattern.test(optionText);
}

/** Words under five letters are mostly function words, which any two texts share. */
function listLongWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{5,}/gu) ?? [];
}

/** Features of an option's wording that a learner can see without reasoning about money. */
export const WORDING_CUES: Record<string, OptionPredicate> = {
  'a question mark, "sorry", "thanks" or "please"': createPatternPredicate(
    /\?|\b(sorry|thanks?|please)\b/i,
  ),
  'a number': createPatternPredicate(/\d/),
  'an opening "No", "Not" or "Do not"': createPatternPredicate(/^(no|not|do not|don't)\b/i),
  'a reason ("as", "since", "so", "because")': createPatternPredicate(
    /, (as|since|so)\b|\bbecause\b/i,
  ),
  'an absolute word such as "all", "never" or "only"': createPatternPredicate(
    /\b(all|always|every|never|nothing|nobody|no one|only)\b/i,
  ),
  'a hedge such as "may", "might" or "could"': createPatternPredicate(
    /\b(may|maybe|might|could|perhaps|some)\b/i,
  ),
  'a long word from the prompt': (optionText, prompt) =>
    listLongWords(optionText).some((word) => listLongWords(prompt).includes(word)),
};
