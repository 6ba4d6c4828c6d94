import { createHomeworkRequest, getHomeworkErrors } from './homeworkValues';

const today = '2027-01-11';
const values = { title: 'Clouds', dueDate: today, isStudyPlan: false, steps: [] };

describe('getHomeworkErrors', () => {
  it('accepts homework that is due today', () => {
    expect(getHomeworkErrors(values, { today })).toEqual({});
  });

  it('reports a past due date together with a blank title', () => {
    expect(getHomeworkErrors({ ...values, title: ' ', dueDate: '2027-01-10' }, { today })).toEqual({
      title: 'Enter a title.',
      dueDate: 'The due date is in the past.',
    });
  });

  it('accepts the unchanged past due date of homework that is being edited', () => {
    const rules = { today, originalDueDate: '2027-01-04' };
    expect(getHomeworkErrors({ ...values, dueDate: '2027-01-04' }, rules)).toEqual({});
  });

  it('reports a study plan whose steps are all blank', () => {
    const studyPlan = { ...values, isStudyPlan: true, steps: [{ id: 'a', text: ' ' }] };
    expect(getHomeworkErrors(studyPlan, { today }).steps).toMatch('Add a step');
  });
});

describe('createHomeworkRequest', () => {
  const steps = [
    { id: 'a', text: '' },
    { id: 'b', text: ' Read page 4 ' },
  ];

  it('drops blank steps together with their IDs', () => {
    expect(createHomeworkRequest({ ...values, isStudyPlan: true, steps })).toMatchObject({
      steps: ['Read page 4'],
      stepIds: ['b'],
    });
  });

  it('sends no steps once the study plan is turned off', () => {
    expect(createHomeworkRequest({ ...values, steps }).steps).toEqual([]);
  });
});
