// Copies three weights of each script's font into the app's assets.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { LANGUAGE_DETAILS, type Script } from '@farm/shared';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const output = new URL('../src/ui/generated/', import.meta.url);

const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
const scripts = [...new Set(Object.values(LANGUAGE_DETAILS).map(({ script }) => script))];

/** Latin with its accents, punctuation, ₹ and minus. The rest of Inter is most of its size. */
const LATIN_RANGES = [
  [0x20, 0x17f],
  [0x1e00, 0x1e9e],
  [0x2009, 0x2026],
  [0x20b9, 0x20b9],
  [0x2212, 0x2212],
] as const;
const latin = LATIN_RANGES.flatMap(([from, to]) =>
  Array.from({ length: to - from + 1 }, (_, offset) => String.fromCodePoint(from + offset)),
).join('');

function readFont(slug: string, family: string, weight: string): Buffer {
  return readFileSync(
    require.resolve(`@expo-google-fonts/${slug}/${weight}/${family}_${weight}.ttf`),
  );
}

async function fontFor(script: Script, weight: string): Promise<Buffer> {
  if (script === 'latin') return subsetFont(readFont('inter', 'Inter', weight), latin);
  const family = `NotoSans${script.charAt(0).toUpperCase()}${script.slice(1)}`;
  return readFont(`noto-sans-${script}`, family, weight);
}

mkdirSync(output, { recursive: true });

const names: string[] = [];
for (const script of scripts) {
  for (const weight of WEIGHTS) {
    const name = `${script}${parseInt(weight)}`;
    writeFileSync(new URL(`${name}.ttf`, output), await fontFor(script, weight));
    names.push(name);
  }
}

writeFileSync(
  new URL('fonts.ts', output),
  `export const FONT_ASSETS = {
${names.map((name) => `  ${name}: (): number => require('./${name}.ttf'),`).join('\n')}
};
`,
);
