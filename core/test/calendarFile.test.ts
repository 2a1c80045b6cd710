import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { writeCalendarFile, type DescribedEvent } from '../src/features/events/calendarFile';
import { eventEdit, scheduledEvent } from '../src/rules/events';

const NOW = '2027-03-04T10:00:00.000Z';

const demo: DescribedEvent = {
  id: '6f1c1f0e-5a53-4c0b-9d55-0d7c3f6f7a11',
  seq: 1,
  createdAt: NOW,
  projectId: 'project',
  sprintId: 'sprint',
  description: 'Demo for Ferry app',
  ...scheduledEvent({ kind: 'demo', title: 'Demo', startsAt: '2027-03-12T15:00:00.000Z', durationMin: 45 }),
};

function readBack(...events: DescribedEvent[]) {
  const calendar = new ICAL.Component(ICAL.parse(writeCalendarFile(events, NOW)));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

describe('a calendar file, read by another parser', () => {
  it('has the event’s times in UTC and a reminder', () => {
    const [event] = readBack(demo);
    expect(event!.startDate.toString()).toBe('2027-03-12T15:00:00Z');
    expect(event!.endDate.toString()).toBe('2027-03-12T15:45:00Z');
    expect(String(event!.component.getFirstPropertyValue('dtstamp'))).toBe('2027-03-04T10:00:00Z');
    expect(String(event!.component.getFirstSubcomponent('valarm')!.getFirstPropertyValue('trigger'))).toBe(
      '-PT10M',
    );
  });

  it('keeps the UID and raises the SEQUENCE when the event moves', () => {
    const [before] = readBack(demo);
    const [after] = readBack({ ...demo, ...eventEdit(demo, { startsAt: '2027-03-12T16:00:00.000Z' }) });
    expect([before!.uid, before!.sequence]).toEqual([demo.id, 0]);
    expect([after!.uid, after!.sequence]).toEqual([demo.id, 1]);
  });

  it.each([
    'Demo, then drinks; bring a laptop',
    'First line\nSecond line',
    'C:\\new\\builds "quoted"',
    'スプリントレビュー、デモ'.repeat(12),
    'Обзор спринта 🚢 مراجعة '.repeat(6).trim(),
    'Demo\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Another',
  ])('gives back the title %j', (title) => {
    const events = readBack({ ...demo, title, description: title });
    expect(events.map(({ summary, description }) => [summary, description])).toEqual([[title, title]]);
  });

  it('holds several events', () => {
    expect(readBack(demo, { ...demo, id: 'other' }).map(({ uid }) => uid)).toEqual([demo.id, 'other']);
  });

  it('ends every line with CRLF and folds it within 75 octets, whatever the title', () => {
    const titles = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80, size: 'max' }),
      fc.string({ unit: fc.constantFrom('a', '\r', '\n', '\u0007', ',', '🚢'), minLength: 1 }),
    );
    fc.assert(
      fc.property(titles, (title) => {
        const lines = writeCalendarFile([{ ...demo, title }], NOW).split('\r\n');
        expect(lines.pop()).toBe('');
        for (const line of lines) {
          expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
          expect(line).not.toMatch(/[\p{Cc}\p{Cs}]/u);
        }
      }),
      { seed: 5, numRuns: 100 },
    );
  });
});
