import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareText, versionKey, versionRank } from '../../src/rules/versions';

const compareVersions = (a: string, b: string) => compareText(versionRank(a), versionRank(b));
const seeded = { seed: 5, numRuns: 200 };
const numbers = fc.array(fc.nat(1_200), { minLength: 1, maxLength: 4 });

describe('equal versions', () => {
  it.each([
    ['v1.2', '1.2'],
    ['1.2.0', '1.2'],
    [' V 1.2.0.0 ', '1.2'],
    ['1,2', '1.2'],
    ['１.２', '1.2'],
    ['2027.03', '2027.3'],
    ['1.9.0-RC1', '1.9-rc.1'],
    ['1.9 rc 1', '1.9-rc.1'],
    ['0.0', '0'],
    ['Spring  Launch', 'spring launch'],
    ['Venus', 'venus'],
  ])('%j is %j', (typed, key) => {
    expect(versionKey(typed)).toBe(key);
    expect(compareVersions(typed, key)).toBe(0);
  });

  it.each([
    ['1.10', '1.1'],
    ['10', '1'],
    ['1.0.2', '1.2'],
    ['1.2-rc.1', '1.2'],
    ['1.2+5', '1.2+6'],
    ['Venus', 'enus'],
  ])('%j is not %j', (one, other) => {
    expect(versionKey(one)).not.toBe(versionKey(other));
    expect(compareVersions(one, other)).not.toBe(0);
  });
});

describe('the order of versions', () => {
  it.each([
    [['1.2', '1.9-rc.1', '1.9', '1.10']],
    [
      [
        '1-alpha',
        '1-alpha.1',
        '1-alpha.beta',
        '1-beta.2',
        '1-beta.11',
        '1-rc.1',
        '1',
        '1+7',
        '1.0.1-rc',
        '1.0.1',
      ],
    ],
    [['9007199254740992', '9007199254740993', 'Autumn launch', 'Wave 2', 'Wave 10']],
  ])('is %j', (sorted) => {
    expect([...sorted].reverse().sort(compareVersions)).toEqual(sorted);
  });

  it('follows the numbers, part by part', () => {
    fc.assert(
      fc.property(numbers, numbers, (a, b) => {
        const differences = [0, 1, 2, 3].map((index) => (a[index] ?? 0) - (b[index] ?? 0));
        expect(compareVersions(a.join('.'), `v${b.join('.')}`)).toBe(
          Math.sign(differences.find(Boolean) ?? 0),
        );
      }),
      seeded,
    );
  });

  it('gives any text a rank of digits and a key that is its own key', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'vV019.,-+ _rcé'), maxLength: 12 });
    fc.assert(
      fc.property(typed, (version) => {
        expect(versionRank(version)).toMatch(/^\d+$/);
        expect(versionKey(versionKey(version))).toBe(versionKey(version));
      }),
      seeded,
    );
  });
});
