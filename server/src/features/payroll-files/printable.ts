import type { ContentText } from 'pdfmake/interfaces';

const EMOJI =
  /(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f/gu;

/** Digits run from left to right in every script, so each stands apart from the phrase. */
const phraseIn = (script: string): string => {
  const word = String.raw`(?:(?!\p{N})\p{scx=${script}}\u200c?)+`;
  return String.raw`(?=\p{sc=${script}})${word}(?: ${word})*`;
};
const NOT_IN_NOTO_SANS = String.raw`[\uff00-\uffef]|[^\0-\u036f\u2000-\u218f\u2212\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{scx=Devanagari}\p{sc=Arabic}\p{sc=Hebrew}]`;
const RUNS = new RegExp(
  String.raw`(${phraseIn('Arabic')}|${phraseIn('Hebrew')}|\p{sc=Arabic}|(?:${NOT_IN_NOTO_SANS})+)`,
  'u',
);

/** People's own text, in runs that each have a font with their script. Emoji are left out. */
export function printable(text: string): (string | ContentText)[] {
  return text
    .replace(EMOJI, '')
    .replace(/[^\S\u00a0]+/g, ' ')
    .trim()
    .split(RUNS)
    .map((run, index) =>
      index % 2 === 0
        ? run
        : {
            // pdfmake sets words from left to right, so a phrase that runs the other way must be one word.
            text: run.replaceAll(' ', '\u00a0'),
            font: /\p{sc=Arabic}/u.test(run) ? 'NotoSansArabic' : 'Unifont',
          },
    );
}
