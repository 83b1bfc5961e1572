import {
  toGeocoderResult,
  toPlaceSuggestion,
  type Placemark,
} from '../../src/domain/geocoding';

const HIGH_STREET: Placemark = {
  houseNumber: '1',
  street: 'High Street',
  postalCode: 'LS1 4AB',
  district: 'Holbeck',
  locality: 'Leeds',
  country: 'United Kingdom',
};

describe('toGeocoderResult', () => {
  test.each([
    '1',
    '221B',
    '12-14',
    'High Street',
    '1 High Street',
    '1 High St',
    'HIGH STREET, 1',
    'LS1 4AB',
    'Holbeck',
    'Leeds',
    'United Kingdom',
    '9C5WRF22+4X',
    'RFCC+WX Leeds',
    '1丁目2-3',
    '',
  ])('does not suggest "%s" as a name', name => {
    expect(toGeocoderResult({ ...HIGH_STREET, name }).name).toBeUndefined();
  });

  test.each([
    'Noodle Corner',
    'High Street Kitchen',
    '5 Guys',
    'Bar 1',
    'Café Leeds',
    'すき家',
    'ร้านอาหาร',
  ])('suggests "%s" as a name', name => {
    expect(toGeocoderResult({ ...HIGH_STREET, name }).name).toBe(name);
  });

  test('joins the lines of an address', () => {
    expect(toGeocoderResult({ address: '1 High St\nLeeds' }).address).toBe(
      '1 High St, Leeds',
    );
  });

  test('removes a leading plus code from an address', () => {
    expect(toGeocoderResult({ address: 'RFCC+WX Leeds, UK' }).address).toBe(
      'Leeds, UK',
    );
  });

  test.each([
    [{ locality: 'Leeds', district: 'Holbeck' }, 'Leeds'],
    [{ district: 'Soho', county: 'Greater London' }, 'Soho'],
    [{ county: 'Greater London' }, 'Greater London'],
  ])('takes the locality of %j to be %s', (placemark, expectedLocality) => {
    expect(toGeocoderResult(placemark).locality).toBe(expectedLocality);
  });
});

describe('toPlaceSuggestion', () => {
  test('makes missing fields blank', () => {
    expect(toPlaceSuggestion({})).toEqual({
      name: '',
      address: '',
      locality: '',
    });
  });

  test('shortens each field to its limit without splitting a character', () => {
    const text = '🍜'.repeat(300);

    expect(
      toPlaceSuggestion({ name: text, address: text, locality: text }),
    ).toEqual({
      name: '🍜'.repeat(80),
      address: '🍜'.repeat(200),
      locality: '🍜'.repeat(80),
    });
  });

  test('puts a name with a line break on one line', () => {
    expect(toPlaceSuggestion({ name: ' Noodle\nCorner ' }).name).toBe(
      'Noodle Corner',
    );
  });
});
