import type { Script } from '@farm/shared';

/** In Unicode's order. Each script's block is 0x80 long. */
const INDIAN_SCRIPTS: readonly Script[] = [
  'devanagari',
  'bengali',
  'gurmukhi',
  'gujarati',
  'oriya',
  'tamil',
  'telugu',
  'kannada',
  'malayalam',
];
const FIRST_BLOCK = 0x900;

/** The two full stops at U+0964 and U+0965 are left out, because several scripts share them. */
const INDIAN_LETTERS = /[\u0900-\u0963\u0966-\u0D7F]/g;

function scriptOfLetter(letter: string): Script {
  return INDIAN_SCRIPTS[(letter.charCodeAt(0) - FIRST_BLOCK) >> 7] ?? 'latin';
}

/** The first Indian script in a text. Its font also has Latin letters, digits and ₹. */
export function scriptOf(text: string): Script {
  const at = text.search(INDIAN_LETTERS);
  return at < 0 ? 'latin' : scriptOfLetter(text.charAt(at));
}

/** Cuts a text wherever one Indian script gives way to another. */
export function splitByScript(text: string): string[] {
  const runs: string[] = [];
  let script = scriptOf(text);
  let start = 0;
  for (const { 0: letter, index } of text.matchAll(INDIAN_LETTERS)) {
    if (scriptOfLetter(letter) === script) continue;
    runs.push(text.slice(start, index));
    script = scriptOfLetter(letter);
    start = index;
  }
  return [...runs, text.slice(start)];
}
