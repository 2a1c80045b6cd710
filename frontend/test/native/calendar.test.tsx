import { eventCancellation, eventEdit, scheduledEvent } from '@cockpit/core/rules/events';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { calendar } from '@/services/calendar';
import type { CalendarLink, CalendarMemory } from '@/services/calendar/types';
import { startPhone, type FakePhone } from './support/fakeCalendar';
import { renderApp, USUAL_NOW } from './support/renderApp';

const THREE = '2027-03-12T15:00:00.000Z';
const FOUR = '2027-03-12T16:00:00.000Z';

const demo = {
  id: '6f1c1f0e-5a53-4c0b-9d55-0d7c3f6f7a11',
  seq: 1,
  createdAt: USUAL_NOW,
  projectId: 'project',
  sprintId: 'sprint',
  description: 'Demo for Ferry app',
  ...scheduledEvent({ kind: 'demo', title: 'Sprint demo', startsAt: THREE, durationMin: 30 }),
};
const review = { ...demo, id: '0b9e3c52-77aa-4a0e-8c11-52f0d1f4be02', title: 'Sprint review' };
const movedTo = (startsAt: string) => ({ ...demo, ...eventEdit(demo, { startsAt }) });
const cancelled = { ...demo, ...eventCancellation(demo, USUAL_NOW) };

function freshMemory(): CalendarMemory {
  const links = new Map<string, CalendarLink>();
  let chosen: string | null = null;
  return {
    links: () => Object.fromEntries(links),
    setLink: (id, link) => void (link ? links.set(id, link) : links.delete(id)),
    calendarId: () => chosen,
    setCalendarId: (id) => void (chosen = id),
  };
}

let phone: FakePhone;
let memory: CalendarMemory;
const storedId = () => memory.links()[demo.id]?.calendarEventId;

beforeEach(() => {
  phone = startPhone(Platform.OS);
  memory = freshMemory();
});

describe('adding', () => {
  it('needs no access to Reminders, and makes one entry with a reminder in the usual calendar', async () => {
    expect(await calendar.add([demo], memory)).toEqual({ outcome: 'added', calendar: 'Work' });
    expect(phone.entries).toMatchObject([
      {
        id: storedId(),
        calendarId: 'Work',
        title: 'Sprint demo',
        startDate: THREE,
        endDate: demo.endsAt,
        alarms: [{ relativeOffset: -10 }],
      },
    ]);
  });

  it('makes one entry of a second tap before the first add ends', async () => {
    const results = await Promise.all([calendar.add([demo], memory), calendar.add([demo, review], memory)]);
    expect(phone.entries.map(({ title }) => title)).toEqual(['Sprint demo', 'Sprint review']);
    expect(results.map(({ outcome }) => outcome)).toEqual(['added', 'added']);
    expect((await calendar.add([demo], memory)).outcome).toBe('updated');
  });

  it('makes a new entry, and replaces the stored id, after the user deleted it', async () => {
    await calendar.add([demo], memory);
    const firstId = storedId();
    phone.entries = [];
    expect((await calendar.add([demo], memory)).outcome).toBe('added');
    expect(phone.entries).toMatchObject([{ id: storedId() }]);
    expect(storedId()).not.toBe(firstId);
  });

  it.each([
    ['a reinstall', () => (memory = freshMemory())],
    ['a sync that changed every id', () => phone.changeEveryId()],
    ['the user cleared its notes', () => (phone.entries[0]!.notes = '')],
  ])('finds its entry again after %s, though the event has moved by weeks', async (_, happen) => {
    await calendar.add([demo], memory);
    happen();
    await calendar.add([movedTo('2027-04-09T15:00:00.000Z')], memory);
    expect(phone.entries).toMatchObject([{ id: storedId(), startDate: '2027-04-09T15:00:00.000Z' }]);
  });

  it('leaves alone another entry that was given the stored id', async () => {
    await calendar.add([demo], memory);
    Object.assign(phone.entries[0]!, { title: 'Dentist', notes: '' });
    await calendar.add([demo], memory);
    expect(phone.entries.map(({ title }) => title)).toEqual(['Dentist', 'Sprint demo']);
  });

  it('makes a calendar of its own when none is writable, and says so when it can’t', async () => {
    phone.calendars = phone.calendars.filter(({ id }) => id === 'Holidays');
    phone.allowsNewCalendars = false;
    expect(await calendar.add([demo], memory)).toEqual({ outcome: 'noCalendar' });
    phone.allowsNewCalendars = true;
    for (const event of [demo, review]) await calendar.add([event], memory);
    expect(phone.calendars.map(({ title }) => title)).toEqual(['Holidays', 'Sprint Cockpit']);
    expect(phone.entries).toHaveLength(2);
  });

  it('moves its entries to the calendar that the user chooses, and copes with its removal', async () => {
    await calendar.add([demo], memory);
    expect((await calendar.choices(memory)).map(({ id }) => id)).toEqual(['Work', 'Family']);
    await calendar.choose('Family', memory);
    expect(phone.entries).toMatchObject([
      { id: storedId(), calendarId: 'Family', alarms: [{ relativeOffset: -10 }] },
    ]);

    phone.calendars = phone.calendars.filter(({ id }) => id !== 'Family');
    phone.entries = [];
    expect(await calendar.add([demo], memory)).toEqual({ outcome: 'added', calendar: 'Work' });
  });
});

describe('following', () => {
  beforeEach(() => calendar.add([demo], memory));

  it('moves the one entry, and keeps the user’s alarms, notes and place', async () => {
    const atTheOffice = {
      relativeOffset: 0,
      structuredLocation: { title: 'Office', coord: { latitude: 53.5, longitude: 10 } },
    };
    const own = {
      alarms: [{ relativeOffset: -60 }, Platform.OS === 'ios' ? atTheOffice : { relativeOffset: -5 }],
      notes: `Bring the adapter\n${phone.entries[0]!.notes}`,
      location: 'Room 4',
    };
    Object.assign(phone.entries[0]!, own);
    expect(await calendar.follow([movedTo(FOUR)], memory)).toMatchObject([{ change: 'changed' }]);
    expect(phone.entries).toMatchObject([{ startDate: FOUR, ...own }]);
    expect(await calendar.follow([movedTo(FOUR)], memory)).toEqual([]);
  });

  it('removes an entry when the event is reported cancelled, and never because a list lacks it', async () => {
    await calendar.follow([review], memory);
    expect(phone.entries).toHaveLength(1);
    expect(await calendar.follow([cancelled], memory)).toMatchObject([{ change: 'cancelled' }]);
    expect([phone.entries, memory.links()]).toEqual([[], {}]);
  });

  it.each([movedTo(FOUR), cancelled])(
    'never brings back an entry that the user deleted',
    async (reported) => {
      phone.entries = [];
      expect(await calendar.follow([reported], memory)).toEqual([]);
      expect([phone.entries, memory.links()]).toEqual([[], {}]);
    },
  );

  it('waits, without asking, while access is off', async () => {
    phone.permission = 'denied';
    await calendar.recognise([demo], memory);
    expect(await calendar.follow([movedTo(FOUR)], memory)).toEqual([]);
    expect(phone.prompts).toBe(1);
    phone.permission = 'granted';
    expect(await calendar.follow([movedTo(FOUR)], memory)).toHaveLength(1);
  });

  it('takes up its entries after a reinstall', async () => {
    memory = freshMemory();
    await calendar.recognise([movedTo(FOUR), review], memory);
    expect(Object.keys(memory.links())).toEqual([demo.id]);
    await calendar.follow([movedTo(FOUR)], memory);
    expect(phone.entries).toMatchObject([{ startDate: FOUR }]);
  });
});

describe('on Today', () => {
  it('check 9: with permission denied, the message shows and no event is created', async () => {
    phone.allows = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp();
    const add = await screen.findByText('Add to calendar');
    expect(phone.prompts).toBe(0);

    fireEvent.press(add);
    expect(await screen.findByText('Calendar access is off — enable it in Settings')).toBeOnTheScreen();
    expect(phone.entries).toEqual([]);
    fireEvent.press(screen.getByText('Open Settings'));
    expect(openSettings).toHaveBeenCalled();
  });

  it('adds the next demo offline, then follows its move and its cancellation', async () => {
    const { api } = await renderApp();
    const add = await screen.findByText('Add to calendar');
    const { id } = (await api.request('GET /today', {})).nextDemo!;
    act(() => onlineManager.setOnline(false));
    fireEvent.press(add);
    expect(await screen.findByText('In your calendar')).toBeOnTheScreen();
    act(() => onlineManager.setOnline(true));

    await act(() => api.request('PATCH /events/:id', { id, startsAt: '2027-03-05T16:00:00Z' }));
    expect(await screen.findByText(/is now .*16:00\. Your calendar was updated\./)).toBeOnTheScreen();
    expect(phone.entries).toMatchObject([{ startDate: '2027-03-05T16:00:00.000Z' }]);

    await act(() => api.request('DELETE /events/:id', { id }));
    await waitFor(() => expect(phone.entries).toEqual([]));
    expect(await screen.findByText(/was cancelled and taken out of your calendar/)).toBeOnTheScreen();
  });
});

it('the agenda adds a whole sprint, and then offers the choice of calendar', async () => {
  await renderApp('/agenda');
  fireEvent.press(await screen.findByText(/^Add all .*Sprint 14 events/));
  fireEvent.press(await screen.findByLabelText('Calendar: Work (Account)'));
  fireEvent.press(await screen.findByText('Family (Account)'));
  await waitFor(() =>
    expect(phone.entries.map(({ calendarId }) => calendarId)).toEqual(['Family', 'Family', 'Family']),
  );
});
