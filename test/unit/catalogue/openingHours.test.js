import {
  getOpeningStatus,
  listUpcomingExceptions,
  listWeeklyHours,
} from '~domain/openingHours';
import {buildStore} from '../../support/fixtures';

// The fixture opens 07:00 to 17:00 on weekdays. 11 January 2027 is a Monday.
const getStatus = (localTime, overrides) =>
  getOpeningStatus(buildStore(overrides), new Date(localTime).getTime());

const buildClosure = (date, reason = 'Bank holiday') => ({
  date,
  open: null,
  close: null,
  reason,
});

describe('getOpeningStatus', () => {
  it.each([
    ['2027-01-11T06:59', 'Closed', 'closed, opens today 07:00'],
    ['2027-01-11T07:00', 'Open', 'open until 17:00'],
    ['2027-01-11T16:29', 'Open', 'open until 17:00'],
    ['2027-01-11T16:30', 'Closes soon', 'open until 17:00'],
    ['2027-01-11T17:00', 'Closed', 'closed, opens tomorrow 07:00'],
    ['2027-01-15T17:00', 'Closed', 'closed, opens Monday 07:00'],
    ['2027-07-12T07:00', 'Open', 'open until 17:00'],
  ])('at %s is %s: %s', (localTime, label, summary) => {
    expect(getStatus(localTime)).toMatchObject({label, summary});
  });

  it("gives today's hours and the next opening after closing time", () => {
    expect(getStatus('2027-01-11T18:00').detail).toBe(
      'Today 07:00–17:00 · Opens tomorrow 07:00',
    );
  });

  it('is closed on a bank holiday, with the reason and the next opening', () => {
    const hoursExceptions = [buildClosure('2027-01-11')];
    expect(getStatus('2027-01-11T10:00', {hoursExceptions})).toMatchObject({
      label: 'Closed',
      detail: 'Bank holiday · Opens tomorrow 07:00',
    });
  });

  it('skips a closure when it finds the next opening', () => {
    const hoursExceptions = [buildClosure('2027-01-11')];
    expect(getStatus('2027-01-09T10:00', {hoursExceptions}).detail).toBe(
      'Opens Tuesday 07:00',
    );
  });

  it('dates a next opening that is a week or more away', () => {
    const hoursExceptions = [11, 12, 13, 14, 15].map(day =>
      buildClosure(`2027-01-${day}`),
    );
    expect(getStatus('2027-01-11T10:00', {hoursExceptions}).summary).toBe(
      'closed, opens Mon 18 Jan 07:00',
    );
  });

  it("uses an exception's hours on a day that is usually closed", () => {
    const hoursExceptions = [
      {date: '2027-01-10', open: '09:00', close: '12:00', reason: 'Trade day'},
    ];
    expect(getStatus('2027-01-10T10:00', {hoursExceptions})).toMatchObject({
      label: 'Open',
      detail: 'Trade day · Today 09:00–12:00',
    });
  });

  it('is closed between two periods of one day', () => {
    const hours = [
      {day: 1, open: '13:00', close: '17:00'},
      {day: 1, open: '07:00', close: '12:00'},
    ];
    expect(getStatus('2027-01-11T12:30', {hours}).summary).toBe(
      'closed, opens today 13:00',
    );
  });

  it('has no next opening for a store with no hours', () => {
    expect(getStatus('2027-01-11T10:00', {hours: []}).summary).toBe('closed');
  });
});

describe('listWeeklyHours', () => {
  it('runs from Monday to Sunday and marks today', () => {
    const days = listWeeklyHours(buildStore(), new Date('2027-01-10T10:00'));
    expect([days[0], days[6]]).toEqual([
      {dayName: 'Monday', hours: '07:00–17:00', isToday: false},
      {dayName: 'Sunday', hours: 'Closed', isToday: true},
    ]);
  });

  it('does not present the usual hours as today on a holiday', () => {
    const store = buildStore({hoursExceptions: [buildClosure('2027-01-11')]});
    const days = listWeeklyHours(store, new Date('2027-01-11T10:00'));
    expect(days.filter(day => day.isToday)).toEqual([]);
  });
});

describe('listUpcomingExceptions', () => {
  it('omits past dates', () => {
    const store = buildStore({
      hoursExceptions: [buildClosure('2027-01-10'), buildClosure('2027-01-11')],
    });
    expect(listUpcomingExceptions(store, new Date('2027-01-11T10:00'))).toEqual(
      [{dayName: 'Mon 11 Jan 2027', hours: 'Closed', reason: 'Bank holiday'}],
    );
  });
});
