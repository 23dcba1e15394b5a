import { expect, test } from 'vitest';
import { TYPED_INPUT_CONTEXT } from './amountSchemas';
import { changeReportSchema } from './changeReports';
import { validateInput } from './validation/validate';

const context = { ...TYPED_INPUT_CONTEXT, today: '2027-01-08' };

const workAnswers = {
  worker: 'me',
  workChange: 'startedWork',
  employer: 'O’Brien Bakery',
  changeDate: '2027-02-01',
  weeklyHours: '20',
  fortnightlyPayCents: '$1,200.5',
  notes: '',
};

function validateReport(type: string, answers: object) {
  return validateInput(changeReportSchema, { type, answers }, context);
}

function listViolations(type: string, answers: object) {
  const result = validateReport(type, answers);
  return result.isValid ? [] : result.violations;
}

test.each([
  ['relationship', ['relationshipChange', 'changeDate', 'partnerName']],
  ['childLeftCare', ['childName', 'changeDate', 'newCarer', 'nightsPerFortnight', 'isTemporary']],
  ['study', ['studentName', 'studyChange', 'institution', 'changeDate']],
  ['work', ['worker', 'workChange', 'employer', 'changeDate']],
  ['other', ['description', 'changeDate']],
])('a %s report requires its own answers', (type, expectedIds) => {
  const fields = listViolations(type, {}).map(({ field }) => field);

  expect(fields).toEqual(expectedIds.map((id) => `answers.${id}`));
});

test('a separation requires three more answers', () => {
  const answers = { relationshipChange: 'separated', changeDate: '2027-01-08', partnerName: 'Sam' };

  expect(listViolations('relationship', answers).map(({ field }) => field)).toEqual([
    'answers.sharesHome',
    'answers.childrenLiveWith',
    'answers.isSafeToContact',
  ]);
});

test('answers to questions that do not apply are removed', () => {
  const answers = {
    ...workAnswers,
    workChange: 'stoppedWork',
    weeklyHours: 'x',
    partnerName: 'Sam',
  };

  expect(validateReport('work', answers)).toHaveProperty('value.answers', {
    worker: 'me',
    workChange: 'stoppedWork',
    employer: 'O’Brien Bakery',
    changeDate: '2027-02-01',
  });
});

test('typed pay becomes cents', () => {
  const result = validateReport('work', workAnswers);

  expect(result).toHaveProperty('value.answers.fortnightlyPayCents', 120_050);
});

test.each(['37.5', ' 37,5 ', '٣٧٫٥', '３７.５', 37.5])(
  'weekly hours %j become 37.5',
  (weeklyHours) => {
    const result = validateReport('work', { ...workAnswers, weeklyHours });

    expect(result).toHaveProperty('value.answers.weeklyHours', 37.5);
  },
);

test.each(['', '169', '-1', '1e2', 'twenty', null])(
  'weekly hours %j are refused',
  (weeklyHours) => {
    expect(listViolations('work', { ...workAnswers, weeklyHours })).toEqual([
      { field: 'answers.weeklyHours', key: 'changeReport.quantityRange', params: { maximum: 168 } },
    ]);
  },
);

test('a relationship change cannot be dated tomorrow', () => {
  const answers = { relationshipChange: 'partnered', changeDate: '2027-01-09', partnerName: 'Sam' };

  expect(listViolations('relationship', answers)).toMatchObject([
    { key: 'changeReport.futureDate' },
  ]);
});

test('a work change cannot be dated more than 12 months ahead', () => {
  const answers = { ...workAnswers, changeDate: '2028-01-09' };

  expect(listViolations('work', answers)).toMatchObject([{ key: 'changeReport.tooFarAhead' }]);
});

test('an unknown type is refused', () => {
  expect(listViolations('lottery', {})).toMatchObject([{ key: 'changeReport.typeRequired' }]);
});
