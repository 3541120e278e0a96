import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mentionsAddress, readStreet } from './street';
import { buildingNumbers } from './street-number';
import { likeness, parseStreetName as named, spellingsOf } from './street-name';

const readings = (typed, towns) =>
  readStreet(typed, towns).map(({ number, name }) => [number, name.key]);

describe('reading a street line', () => {
  test.each([
    ['6707 baythorne rd.', '6707', 'Baythorne Road'],
    ['  6707,  BAYTHORNE RD ', '6707', 'Baythorne Road'],
    ['6707Baythorne Rd', '6707', 'Baythorne Road'],
    ['#6707 Baythorne Rd', '6707', 'Baythorne Road'],
    ['6707 Baythorne Rd Apt. 4B', '6707', 'Baythorne Road'],
    ['6707 Baythorne Rd #4', '6707', 'Baythorne Road'],
    ['Unit C, 6707 Baythorne Rd', '6707', 'Baythorne Road'],
    ['6707 Baythorne Rd, Baltimore, MD 21209', '6707', 'Baythorne Road'],
    ['6707 Baythorne Rd Baltimore MD', '6707', 'Baythorne Road'],
    ['6707 Baythorne Rd 204', '6707', 'Baythorne Road'],
    ['4202 Brookside Oaks Maryland', '4202', 'Brookside Oaks'],
    ['8024 B Rider Ave', '8024b', 'Rider Avenue'],
    ['8024-b Rider Ave', '8024b', 'Rider Avenue'],
    ['12 B St', '12', 'B Street'],
    ['12½ N. St. Paul St.', '12½', 'North Saint Paul Street'],
    ['350 Fifth Ave', '350', '5th Avenue'],
    ['37-12 81st St', '37-12', '81st Street'],
    ['120 Co Rd 40', '120', 'County Road 40'],
    ['County Road 40', null, 'County Road 40'],
    ['7524 LHirondelle Club Rd', '7524', 'L’Hirondelle Club Road'],
    ['1200, boul. Rene-Levesque O.', '1200', 'Boulevard René-Lévesque Ouest'],
    ['12 bis rue Ste-Anne', '12bis', 'Rue Sainte-Anne'],
    ['Hauptstr.12 a', '12a', 'Hauptstraße'],
    ['Haupt Strasse Nr. 12, 10827 Berlin', '12', 'Hauptstraße'],
    ['Str. des 17. Juni 135', '135', 'Straße des 17. Juni'],
    ['Calle Mayor, 5', '5', 'Calle Mayor'],
  ])('%j', (typed, number, name) => {
    expect(readings(typed)).toContainEqual([number, named(name).key]);
  });

  test('drops a known town after a street that has no type', () => {
    expect(
      readings('4202 Brookside Oaks Owings Mills MD', ['Owings Mills']),
    ).toContainEqual(['4202', 'brooksideoaks']);
  });

  test.each([
    ['3329 Old Court Road', 'Old Court'],
    ['10 Main Street North', 'Main Street'],
    ['120 County Road 40', 'County Road'],
    ['12 Oak Road Spur', 'Oak Road'],
    ['12 Oak Circle Row Baltimore MD', 'Oak Circle'],
  ])('never cuts %j down to %j', (typed, other) => {
    const keys = readings(typed).map(([, key]) => key);
    expect(keys).not.toContain(named(other).key);
  });

  test('case and spacing change nothing, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 120 }), typed => {
        const sloppy = typed.toUpperCase().replaceAll(' ', '  ');
        expect(readings(sloppy)).toEqual(readings(typed));
      }),
    );
  });
});

describe('comparing names', () => {
  test.each([
    ['Green Spring Ave', 'Greenspring Avenue', 'same'],
    ['Hunt Drve', 'Hunt Drive', 'typo'],
    ['Baytohrne Rd', 'Baythorne Road', 'typo'],
    ['Mill Rub Cir', 'Mill Run Circle', 'typo'],
    ['Oak Rdd', 'Oak Road', 'typo'],
    ['St Thomas Lb', 'Saint Thomas Lane', 'typo'],
    ['US Hqy 82', 'US Hwy 82', 'typo'],
    ['Park Htds Ave', 'Park Heights Avenue', 'typo'],
    ['9yh St', 'Ninth Street', 'typo'],
    ['OakRd', 'Oak Road', 'typo'],
    ['StPaul St', 'Saint Paul Street', 'typo'],
    ['E 4thStreet', 'E 4th St', 'typo'],
    ['W ickfield Rd', 'Wickfield Road', 'typo'],
    ['Frst Ml Ct', 'Forest Mill Court', 'same'],
    ['Joppa Rd', 'West Joppa Road', 'partial'],
    ['S Ridgeway Ave', 'Ridgeway Avenue South', 'partial'],
    ['Bathorne', 'Baythorne Road', 'partialTypo'],
    ['Oak St', 'Oak Court', null],
    ['Oak Dr', 'Oak Road', null],
    ['Deer Run', 'Deer Street', null],
    ['Elk Rd', 'Lake Road', null],
    ['100A Street', '100 Street', null],
    ['E Joppa Rd', 'West Joppa Road', null],
    ['Elk Street', 'Elm Street', null],
    ['Avenue B', 'Avenue C', null],
    ['112th Street', '113th Street', null],
  ])('%j against %j is %s', (typed, real, expected) => {
    expect(likeness(named(typed), named(real))).toBe(expected);
  });
});

test.each([
  ['Co Rd 9', 'Example County 9'],
  ['Hwy 82 W', 'US Highway 82 West'],
  ['Route 14', 'State Hwy 14'],
  ['Muellerstr.', 'Müllerstraße'],
])('%j is a spelling of %j', (typed, real) => {
  expect(spellingsOf(real).map(({ key }) => key)).toContain(named(typed).key);
});

test.each([
  ['US', '12b', ['12b', '12']],
  ['US', '12-14', ['12-14', '12']],
  ['US', '37-62', ['37-62', '3762']],
  ['CA', '12-345', ['12-345', '345']],
  ['DE', '12/3', ['12/3', '12']],
])('in %s, number %s may be mapped as %j', (country, number, mapped) => {
  expect(buildingNumbers(number, country)).toEqual(mapped);
});

describe('finding an address in public text', () => {
  test.each([
    ['Big sale at 6707 Baythorne Road!', '6707 Baythorne Rd'],
    ['come to 6707 baythorne', '6707 Baythorne Road, Baltimore'],
    ['6707 Bathorne rd', '6707 Baythorne Road Apt 2'],
    ['Baythorne Rd, number 6707', '6707 Baythorne Road'],
    ['🏠6707Baythorne', '6707 Baythorne Road'],
    ['3329 old ct rd', '3329 Old Court Road'],
    ['12 Oak St this Saturday', '12 Oak Street'],
    ['9 St Paul St today', '9 Saint Paul Street'],
    ['40 North Ave', '40 North Avenue'],
    ['120 Co Rd 40', '120 County Road 40'],
    ['8024B Rider', '8024 B Rider Avenue'],
    ['at 350 Fifth', '350 5th Ave'],
    ['Flohmarkt Hauptstr.12', 'Hauptstraße 12'],
  ])('%j gives away %j', (text, street) => {
    expect(mentionsAddress(text, street)).toBe(true);
  });

  test.each([
    ['Baythorne Road block sale', '6707 Baythorne Road'],
    ['Over 6707 records', '6707 Baythorne Road'],
    ['Chairs $12, lamps $5, one solid oak table', '12 Oak Street'],
    ['Oak chairs $5 each', '5 Oak Street'],
    ['Near 5th Avenue', '5 Fifth Avenue'],
    ['112 Oak Street is also selling', '12 Oak Street'],
    ['12 Oak Street', ''],
  ])('%j does not give away %j', (text, street) => {
    expect(mentionsAddress(text, street)).toBe(false);
  });
});
