import { createFormValues, todoFormSchema, type TodoFormValues } from '../todoForm';

function listErrors(values: Partial<TodoFormValues>) {
  const result = todoFormSchema.safeParse({
    ...createFormValues('2027-01-01'),
    title: 'Swim',
    ...values,
  });
  return result.error?.issues.map(issue => issue.message) ?? [];
}

test.each([
  ['a blank title', { title: '  ' }, 'Give this to-do a title'],
  ['a title of 201 characters', { title: 'a'.repeat(201) }, 'Use 200 characters or fewer'],
  [
    'a range that ends before it starts',
    { repeatEndDate: '2026-12-31' },
    'Pick a last day on or after the first',
  ],
  ['a range of 367 days', { repeatEndDate: '2028-01-02' }, 'Repeat for 366 days or fewer'],
])('rejects %s', (_description, values, expectedError) => {
  expect(listErrors(values)).toEqual([expectedError]);
});

test.each([
  ['a title of 200 emoji', { title: '🥾'.repeat(200) }],
  ['a range of 366 days', { repeatEndDate: '2028-01-01' }],
])('accepts %s', (_description, values) => {
  expect(listErrors(values)).toEqual([]);
});
