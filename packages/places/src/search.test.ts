import { placeAway } from '@farm/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { indexOf, listed } from '../test/small-list';
import { pack } from './build/pack';
import { openIndex } from './index';

const HERE = [74.4, 18.9];
const away = (km) => placeAway(HERE, 45, km * 1000);

const NAMES = `Ralegan Siddhi, Hiware Bazar, Shirur, Koregaon, Vadgaon, Kelambakkam, Thiruporur,
  Pochampally, Bardoli, Shantiniketan, Bolpur, Talwandi Sabo, Kumarakom, Raghurajpur, Hosahalli,
  Kuttanad, Rajgarh, Anandpur, Kozhinjampara, Sector 12`.split(/,\s+/);

const index = await indexOf(NAMES.map((name, n) => listed(name, away(n))));
const first = async (text, scope) => (await index.search(text, scope))[0]?.name;

const SAME_SOUND = [
  ['राळेगण सिद्धी', 'Ralegan Siddhi'],
  ['हिवरे बाजार', 'Hiware Bazar'],
  ['कोरेगाव', 'Koregaon'],
  ['वडगाँव', 'Vadgaon'],
  ['राजगढ़', 'Rajgarh'],
  ['கேளம்பாக்கம்', 'Kelambakkam'],
  ['திருப்போரூர்', 'Thiruporur'],
  ['పోచంపల్లి', 'Pochampally'],
  ['બારડોલી', 'Bardoli'],
  ['শান্তিনিকেতন', 'Shantiniketan'],
  ['বোলপুর', 'Bolpur'],
  ['ਤਲਵੰਡੀ ਸਾਬੋ', 'Talwandi Sabo'],
  ['ਅਨੰਦਪੁਰ', 'Anandpur'],
  ['കുമരകം', 'Kumarakom'],
  ['കൊഴിഞ്ഞാമ്പാറ', 'Kozhinjampara'],
  ['ରଘୁରାଜପୁର', 'Raghurajpur'],
  ['ಹೊಸಹಳ್ಳಿ', 'Hosahalli'],
  ['Hivarebazar', 'Hiware Bazar'],
  ['  HIVRE   BAJAR ', 'Hiware Bazar'],
  ['Shīrūr', 'Shirur'],
  ['Sheeroor', 'Shirur'],
  ['Wadgav', 'Vadgaon'],
  ['kelamb', 'Kelambakkam'],
  ['सेक्टर १२', 'Sector 12'],
];

describe('search', () => {
  it.each(SAME_SOUND)(
    'finds %s nearby, by state and from across the country',
    async (text, name) => {
      expect(await first(text, { near: HERE })).toBe(name);
      expect(await first(text, { state: 'maharashtra' })).toBe(name);
      expect(await first(text, { near: [88, 26] })).toBe(name);
    },
  );

  it.each([
    ['Talegan Siddhi', 'Ralegan Siddhi'],
    ['Kelmabakkam', 'Kelambakkam'],
    ['Bradoli', 'Bardoli'],
    ['Pochmply', 'Pochampally'],
    ['Siddhi', 'Ralegan Siddhi'],
  ])('forgives the slip in %s nearby', async (text, name) => {
    expect(await first(text, { near: HERE })).toBe(name);
  });

  it('puts nearer namesakes first, and a whole name before a longer one', async () => {
    const places = await indexOf([
      listed('Rampur', away(400), { subdistrict: 'far' }),
      listed('Rampur Kalan', away(4), { subdistrict: 'longer' }),
      listed('Rampur', away(30), { subdistrict: 'further' }),
      listed('Rampur', away(5), { subdistrict: 'near' }),
    ]);
    const found = await places.search('rampur', { near: HERE });
    expect(found.map(({ subdistrict }) => subdistrict)).toEqual([
      'near',
      'further',
      'longer',
      'far',
    ]);
  });

  it('keeps to the state, with bigger places first', async () => {
    const places = await indexOf([
      listed('Rampur', away(1), { subdistrict: 'small', population: 90 }),
      listed('Rampur', away(2), { region: 'karnataka/bidar' }),
      listed('Rampur', away(3), { subdistrict: 'big', population: 9000 }),
    ]);
    const found = await places.search('rampur', { state: 'maharashtra' });
    expect(found.map(({ subdistrict }) => subdistrict)).toEqual(['big', 'small']);
  });

  it('finds a place once, by a local name that sounds different', async () => {
    const places = await indexOf([listed('Ooty', HERE, { localName: 'உதகமண்டலம்' })]);
    expect(await places.search('உதகமண்டலம்', { near: HERE })).toMatchObject([{ name: 'Ooty' }]);
  });

  it('still finds nearby places when the rest of the country cannot be read', async () => {
    const files = pack([listed('Shirur', HERE), listed('Bolpur', away(900))], false, 1);
    const places = await openIndex(async (name) => {
      if (name.startsWith('names_')) throw new Error('no signal');
      return files.get(name);
    });
    expect(await places.search('Shirur', { near: HERE })).toMatchObject([{ name: 'Shirur' }]);
    await expect(places.search('Bolpur', { near: HERE })).rejects.toThrow('no signal');
  });

  it.each(['', '  ', '?!', '🚜', 'xqzxqzxqz'])('finds nothing for "%s"', async (text) => {
    expect(await index.search(text, { near: HERE })).toEqual([]);
  });

  it('takes any text without listing a place twice', async () => {
    const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 200 }), fc.string());
    await fc.assert(
      fc.asyncProperty(text, async (typed) => {
        const names = (await index.search(typed, { near: HERE })).map(({ name }) => name);
        expect(new Set(names).size).toBe(names.length);
      }),
      { seed: 1 },
    );
  });
});
