import fc from 'fast-check';
import { formatApartment, getApartmentKey } from './apartment-number';

const PARAMETERS = { seed: 11, numRuns: 500 };
const apartmentArbitrary = fc.record({
  number: fc.oneof(fc.bigInt(0n, 30n), fc.bigInt(0n, 10n ** 150n)),
  letter: fc.constantFrom('', 'A', 'B', 'Z'),
});
const styleArbitrary = fc.record({
  prefix: fc.constantFrom('', '#', 'Apt ', 'apt.', 'Apartment no. ', 'FLAT ', '№ '),
  padding: fc.constantFrom('', '0', '00'),
  separator: fc.constantFrom('', ' ', '-', ' / '),
  isLowerCase: fc.boolean(),
});

function typeApartment({ number, letter }, { prefix, padding, separator, isLowerCase }) {
  return `${prefix}${padding}${number}${separator}${isLowerCase ? letter.toLowerCase() : letter}`;
}

function compareValues(left, right) {
  return Number(left > right) - Number(left < right);
}

it('orders and equates keys by number and then letter, however each was typed', () => {
  fc.assert(
    fc.property(apartmentArbitrary, apartmentArbitrary, styleArbitrary, styleArbitrary, (left, right, ...styles) => {
      const leftKey = getApartmentKey(typeApartment(left, styles[0]));
      expect(getApartmentKey(typeApartment(left, styles[1]))).toBe(leftKey);
      expect(compareValues(leftKey, getApartmentKey(typeApartment(right, styles[1])))).toBe(
        compareValues(left.number, right.number) || compareValues(left.letter, right.letter),
      );
    }),
    PARAMETERS,
  );
});

it.each([
  ['１２Ｂ', '12b'],
  ['Pent house', 'PENTHOUSE'],
  ['Rez-de-chaussée', 'rez de chaussee'],
  ['1-2', '1/2'],
])('equates %s and %s', (left, right) => expect(getApartmentKey(left)).toBe(getApartmentKey(right)));

it.each([
  ['1-2', '12'],
  ['12', '12B'],
  ['Flat', 'Room'],
  ['?', '-'],
  ['東', '西'],
  ['🏠', '🏡'],
])('distinguishes %s from %s', (left, right) => expect(getApartmentKey(left)).not.toBe(getApartmentKey(right)));

it.each([
  ['12B', 'Apartment 12B'],
  ['North 3', 'Apartment North 3'],
  ['Apt.3', 'Apt.3'],
  ['Garden flat', 'Garden flat'],
])('formats %s as %s', (apartmentNumber, expectedText) => expect(formatApartment(apartmentNumber)).toBe(expectedText));
