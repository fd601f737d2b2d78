import { createCourse } from './fixtures.ts';

const savingIds = ['myth', 's1', 's2', 's3', 's4', 's5', 's6'];

/** Every activity teaches saving. No activity teaches debt. */
export const course = {
  ...createCourse(),
  misconceptions: [
    ...savingIds.map((id) => ({ id, concept: 'saving' })),
    { id: 'd1', concept: 'debt' },
  ],
};

export const bank = {
  templates: [],
  situations: course.misconceptions.map(({ id }) => ({ id, misconception: id })),
  checkUpForms: [['form-a'], ['form-b']],
};
