import { toPersonDetails, toPersonFormValues, validatePersonForm } from './personForm';

const CURRENT_YEAR = 2026;

const createValues = (values) => ({ ...toPersonFormValues({ name: 'Ana' }), ...values });

describe('toPersonDetails', () => {
  it.each(['1958', ' 1958 ', '1.958', '１９５８', '١٩٥٨', '۱۹۵۸'])('parses the year %j', (birthYear) => {
    expect(toPersonDetails(createValues({ birthYear })).birthYear).toBe(1958);
  });

  it('drops the year of death of a living person', () => {
    expect(toPersonDetails(createValues({ isDeceased: false, deathYear: '2001' })).deathYear).toBeNull();
  });
});

describe('validatePersonForm', () => {
  it('accepts a name of 59 letters and one emoji', () => {
    expect(validatePersonForm(createValues({ name: `${'a'.repeat(59)}🌻` }), CURRENT_YEAR)).toEqual({});
  });

  it.each([
    [{ name: '  ' }, { name: 'required' }],
    [{ name: 'a'.repeat(61) }, { name: 'too_long' }],
    [{ birthYear: '58' }, { birthYear: 'invalid_year' }],
    [{ birthYear: '2027' }, { birthYear: 'future_year' }],
    [{ birthYear: '1958', isDeceased: true, deathYear: '1957' }, { deathYear: 'death_before_birth' }],
    [{ traits: 'a'.repeat(61) }, { traits: 'too_long' }],
    [{ traits: [...Array(31).keys()].join() }, { traits: 'too_many' }]
  ])('rejects %j', (values, expectedErrors) => {
    expect(validatePersonForm(createValues(values), CURRENT_YEAR)).toEqual(expectedErrors);
  });
});
