import {
  formatTaskStatus,
  isTaskOverdue,
  postponeSchedule,
  taskFormSchema,
} from '@/lib/domain/tasks';

// 19:00 on 21 January in Mexico City, when the date in UTC is already the 22nd.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-22T01:00:00Z') }));

const FORM_VALUES = { title: 'Llamar', dueDate: '2027-01-21', dueTime: '', assigneeUserId: 'id' };

describe('taskFormSchema', () => {
  it('makes a task with no time due at the end of its day', () => {
    expect(taskFormSchema.parse(FORM_VALUES)).toMatchObject({
      dueAt: '2027-01-22T05:59:59.000Z',
      isAllDay: true,
    });
  });

  it('reads the time in Mexico City', () => {
    expect(taskFormSchema.parse({ ...FORM_VALUES, dueTime: '13:00' })).toMatchObject({
      dueAt: '2027-01-21T19:00:00.000Z',
      isAllDay: false,
    });
  });
});

it('does not count a task due today with no time as overdue in the evening', () => {
  expect(isTaskOverdue({ ...taskFormSchema.parse(FORM_VALUES), doneAt: null })).toBe(false);
});

it.each([
  ['2027-01-18T19:00:00Z', false, 'Venció hace 3 días'],
  ['2027-01-21T05:59:59Z', true, 'Venció ayer'],
  ['2027-01-21T15:00:00Z', false, 'Venció hoy, 09:00'],
  ['2027-01-22T02:30:00Z', false, '20:30'],
  ['2027-01-22T05:59:59Z', true, 'Hoy'],
  ['2027-01-22T19:00:00Z', false, 'Mañana, 13:00'],
])('describes a task due at %s (all day: %s) as "%s"', (dueAt, isAllDay, expectedText) => {
  expect(formatTaskStatus({ dueAt, isAllDay, doneAt: null })).toBe(expectedText);
});

it('describes a done task by when it was done', () => {
  expect(
    formatTaskStatus({
      dueAt: '2027-01-10T19:00:00Z',
      isAllDay: false,
      doneAt: '2027-01-20T19:00:00Z',
    }),
  ).toBe('Hecha ayer');
});

describe('postponeSchedule', () => {
  it('counts from today for an overdue task and keeps its time', () => {
    expect(postponeSchedule({ dueAt: '2027-01-10T19:00:00Z', isAllDay: false }, 1).dueAt).toBe(
      '2027-01-22T19:00:00.000Z',
    );
  });

  it('counts from the due date for a future task', () => {
    expect(postponeSchedule({ dueAt: '2027-01-26T05:59:59Z', isAllDay: true }, 7)).toEqual({
      dueAt: '2027-02-02T05:59:59.000Z',
      isAllDay: true,
    });
  });
});
