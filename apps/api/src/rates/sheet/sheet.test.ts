import { DISTRICTS } from '@farm/places/districts';
import { formatRupees, LANGUAGES, LIMITS, MACHINE_TYPES } from '@farm/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { translate } from '../../http/translate';
import { MAX_FAULTS, readSheet } from './read-sheet';
import { sheetRefusal } from './sheet-refusal';
import { writeSheet } from './write-sheet';

const HEADER = 'state,district,machine,price per unit,min charge';
const ROW = 'Maharashtra,Ahilyanagar,rotavator,1250,700';
const CLEAN = {
  proposals: [
    {
      region: 'maharashtra/ahilyanagar',
      machineType: 'rotavator',
      pricePerUnit: 1250,
      minCharge: 700,
    },
  ],
};

describe('a sheet as people save it', () => {
  it.each(
    Object.entries({
      'mixed line ends': `${HEADER}\r\n\r${ROW}\n`,
      'a title with commas, above semicolons': `Rates, kharif, 2030\n\n${`${HEADER}\n${ROW}`.replaceAll(',', ';')}`,
      "Excel's sep line": `sep=,\n${HEADER}\n${ROW}`,
      'empty rows': `,,,,\n${HEADER}\n\n , ,,,\n${ROW}\n,,,,\n`,
      'a repeated header': `${HEADER}\n${ROW}\n${HEADER}`,
      'a total': `${HEADER}\n${ROW}\nTotal,,,1250,700`,
      'a trailing comma': `${HEADER}\n${ROW},`,
      'a remark under no heading': `${HEADER}\n${ROW},ask the union`,
      'a note of two lines': `${HEADER},note\n${ROW},"one,\n""two"""`,
      'other headings': `State,District Name,Machine_Type,Rate (₹),Minimum charge (Rs.)\n${ROW}`,
      'an old price beside the new': `${HEADER},price\n${ROW},999`,
      'a unit that agrees': `${HEADER},unit\n${ROW},per acre`,
      'a space before a quote': `${HEADER}\nMaharashtra, Ahilyanagar, rotavator, "₹1,250" , Rs. 700/-`,
      "the district's old name": `${HEADER}\nMaharashtra,Ahmednagar,rotavator,१२५०,700.00`,
      'no state, for a name found once': `${HEADER}\n,Ahmednagar,rotavator,1250,700`,
    }),
  )('gives the clean result with %s', (_form, text) => {
    expect(readSheet(text)).toEqual(CLEAN);
  });

  it('knows each machine by its name in every language', () => {
    for (const language of LANGUAGES) {
      const rows = MACHINE_TYPES.map(
        (type) => `Goa,North Goa,${translate(language, `machines.${type}`)},900,0`,
      );
      const { proposals } = readSheet([HEADER, ...rows].join('\n'));
      expect(rows.join()).not.toContain('machines.');
      expect(proposals.map(({ machineType }) => machineType)).toEqual(MACHINE_TYPES);
    }
  });

  it('gives the same rates under any mix of delimiter, order, case, spacing and money style', () => {
    const line = fc.record({
      district: fc.constantFrom(...DISTRICTS),
      machineType: fc.constantFrom(...MACHINE_TYPES),
      pricePerUnit: fc.integer({ min: 1, max: LIMITS.maxRupees }),
      minCharge: fc.integer({ min: 0, max: LIMITS.maxRupees }),
    });
    const style = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n'),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
      recase: fc.constantFrom('toUpperCase', 'toLowerCase', 'toString'),
      pad: fc.constantFrom('', ' ', '\u00A0'),
      title: fc.constantFrom([], ['Rates; kharif, 2030', '']),
      money: fc.constantFrom(
        String,
        formatRupees,
        (n) => `Rs. ${n}/-`,
        (n) => `${n}.00`,
      ),
    });
    const lines = fc.uniqueArray(line, { selector: (l) => l.district.region + l.machineType });

    fc.assert(
      fc.property(lines, style, (all, { delimiter, newline, order, recase, pad, title, money }) => {
        const rows = all.map(({ district, machineType, pricePerUnit, minCharge }, index) => [
          district.stateName,
          district.name,
          machineType,
          money(pricePerUnit),
          money(minCharge),
          String(index),
        ]);
        const quote = (cell) => (cell.includes(delimiter) ? `"${cell}"` : cell);
        const text = [[...HEADER.split(','), 'serial'], ...rows].map((cells) =>
          order.map((at) => quote(pad + cells[at][recase]() + pad)).join(delimiter),
        );
        expect(readSheet([...title, ...text].join(newline))).toEqual({
          proposals: all.map(({ district, ...rest }) => ({ region: district.region, ...rest })),
        });
      }),
      { seed: 4 },
    );
  });
});

describe('a sheet that is refused', () => {
  it.each([
    ['Goa,North Goa,jcb,1250.50,0', 'paise', 'price per unit'],
    ['Goa,North Goa,jcb,,0', 'blank', 'price per unit'],
    ['Goa,North Goa,jcb,0,0', 'zero', 'price per unit'],
    ['Goa,North Goa,jcb,-900,0', 'negative', 'price per unit'],
    ['Goa,North Goa,jcb,900-1000,0', 'not_a_number', 'price per unit'],
    ['Goa,North Goa,jcb,1.000,0', 'not_a_number', 'price per unit'],
    ['Goa,North Goa,jcb,900,100001', 'too_high', 'min charge'],
    ['Goa,North Goa,jcb,900', 'blank_minimum', 'min charge'],
    ['Goa,North Goa,jcb,1,250,500', 'extra_amount', undefined],
    ['Goa,North Goa,drone,900,0', 'unknown_machine', 'machine'],
    ['Goa,Pune,jcb,900,0', 'unknown_district', 'district'],
    [',Bilaspur,jcb,900,0', 'ambiguous_district', 'district'],
    ['maharashtra,AHMEDNAGAR,Rotavator,1250,700', 'duplicate', undefined],
    ['Goa,"North Goa,jcb,900,0', 'open_quote', undefined],
  ])('%s: %s', (line, cause, column) => {
    const { faults } = readSheet(`Title\n${HEADER}\n\n${ROW}\n${line}\n`);
    expect(faults.map((fault) => [fault.row, fault.cause, fault.column])).toEqual([
      [5, cause, column],
    ]);
    expect(sheetRefusal(faults, 'en').params.detail).toMatch(/^Row 5[^{}]+$/);
  });

  it.each([
    ['PK\u0003\u0004\0\0', 'workbook'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex').toString(), 'workbook'],
    [Buffer.from(HEADER, 'utf16le').toString(), 'not_text'],
    ['', 'missing_columns'],
    [ROW, 'missing_columns'],
    [`${HEADER},Min Charge\n${ROW},1`, 'repeated_column'],
    [`${HEADER},unit\n${ROW},hour`, 'wrong_unit'],
    [`${HEADER},note\nGoa,North Goa,jcb,1,250,500,`, 'extra_amount'],
  ])('%j: %s', (text, cause) => {
    expect(readSheet(text)).toMatchObject({ faults: [{ cause }] });
  });

  it('stops early in a long wrong file, and says so', () => {
    const { faults } = readSheet(`${HEADER}\n${'Goa,Atlantis,jcb,900,0\n'.repeat(50_000)}`);
    expect(faults).toHaveLength(MAX_FAULTS);
    expect(sheetRefusal(faults, 'en').params.detail).toContain('There may be more');
  });

  it('quotes a cell as plain text', () => {
    const value = '{{cause}} $t(sheet.more)';
    const { faults } = readSheet(`${HEADER}\nGoa,North Goa,jcb,${value},0`);
    expect(sheetRefusal(faults, 'en').bodyIn('en').message).toContain(
      `“${value}”: Write one number`,
    );
  });
});

describe('an export', () => {
  const tariff = { machineType: 'jcb', pricePerUnit: 1300, minCharge: 0 };

  it('reads back as the same rate for every district', () => {
    expect(
      readSheet(writeSheet(DISTRICTS.map((district) => ({ ...district, ...tariff })))),
    ).toEqual({ proposals: DISTRICTS.map(({ region }) => ({ region, ...tariff })) });
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('writes %j as text', (name) => {
    expect(writeSheet([{ stateName: 'Goa', name, ...tariff }])).toContain(`Goa,"'${name}",jcb`);
  });
});
