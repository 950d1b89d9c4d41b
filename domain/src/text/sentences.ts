/** A full stop inside an amount, as in "Rs. 5000" or "1.5 months", does not end a sentence. */
const SENTENCE_END = /[!?।\n]|(?<!\brs)\.(?!\d)|\.(?! ?\d)/i;

/** Returns the trimmed sentences of `text`, without their final punctuation. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
