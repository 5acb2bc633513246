/** Stands for the vowel that a bare consonant carries, which speech and spelling often drop. */
export const UNWRITTEN_VOWEL = 'A';

// Unicode gives the nine scripts, Devanagari to Malayalam, one layout of 128 code points each,
// so one table serves them all. A dash is a sign with no sound of its own.
const LETTERS = [
  'n n n - a a a i i u u ri li e e e',
  'ai o o o au k kh g gh n ch chh j jh n t',
  'th d dh n t th d dh n n p ph b bh m y',
  'r r l l l v sh sh s h - - - - a i',
  'i u u ri ri e e e ai o o o au - t -',
  'om - - - - - - u k kh g j r r ph y',
  'ri li li li - - 0 1 2 3 4 5 6 7 8 9',
  'n - i u - - - - - - n n r l l k',
].flatMap((row) => row.split(' ').map((sound) => sound.replace('-', '')));

const NUKTA = 0x3c;
const VIRAMA = 0x4d;

const isConsonant = (letter: number): boolean =>
  (letter >= 0x15 && letter <= 0x39) || (letter >= 0x58 && letter <= 0x5f);
const replacesVowel = (letter: number): boolean => letter >= 0x3e && letter <= VIRAMA;

/** Letters and pairs that the shared table would misread. */
const EXCEPTIONS: [RegExp, string][] = [
  [/ज्ञ/g, 'ग्य'],
  [/गढ\u093c?/g, 'गर'],
  [/ற்ற/g, 'த்ர'],
  [/ன்ற/g, 'ந்த்ர'],
  [/റ്റ/g, 'ട'],
  [/ങ്ങ/g, 'ങ്ഗ'],
  [/ഞ്ഞ/g, 'ഞ്ജ'],
  [/\u09af\u09bc/g, '\u09df'],
  [/[\u09a1\u09a2]\u09bc/g, 'র'],
  [/ৰ/g, 'র'],
  [/[ৱୱ]/g, 'व'],
  // In the south a nasal sign that ends a word is an m.
  [/[\u0c02\u0c82\u0d02](?=\s|$)/g, 'म्'],
];

function romaniseWord(word: string): string {
  const letters = Array.from(word, (sign) => sign.charCodeAt(0) & 0x7f).filter(
    (letter) => letter !== NUKTA,
  );
  return letters
    .map((letter, position) => {
      const bare = isConsonant(letter) && !replacesVowel(letters[position + 1] ?? 0);
      return `${LETTERS[letter]}${bare ? UNWRITTEN_VOWEL : ''}`;
    })
    .join('');
}

/** Text in any of our ten scripts, as lower-case Latin letters without accents. */
export function romanise(text: string): string {
  const lower = text.toLowerCase();
  if (!/[\u0080-\uffff]/.test(lower)) return lower;
  const composed = lower.normalize('NFC').replace(/[\u200c\u200d]/g, '');
  return EXCEPTIONS.reduce((result, [from, to]) => result.replace(from, to), composed)
    .replace(/[\u0900-\u0d7f]+/g, romaniseWord)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
