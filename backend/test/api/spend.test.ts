import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import { teamStore } from '@cockpit/core/store/stores';
import { describe, expect, it } from 'vitest';
import { startSprintingTeam } from '../support/api';
import { formTeam } from '../support/teams';

async function startSpending(options?: Parameters<typeof startSprintingTeam>[0]) {
  const formed = await startSprintingTeam(options);
  const { lead, member, sprint } = formed;
  return {
    ...formed,
    spend: (amount: string, fields = {}) =>
      lead.call('POST /spend', { sprintId: sprint.id, amount, ...fields }),
    view: () => member.call('GET /sprints/:id', { id: sprint.id }),
  };
}

describe('spend', () => {
  it('takes 790 of 1000 to a warning at 81% with 20 more', async () => {
    const { spend, view } = await startSpending();
    expect((await spend('790')).amount).toBe('790.00');
    expect((await view()).budget).toMatchObject({ pct: 79, level: 'normal' });
    await spend('20');
    expect((await view()).budget).toEqual({ spent: '810.00', total: '1000.00', pct: 81, level: 'warning' });
  });

  it('refuses an amount that was typed before the sprint’s currency changed', async () => {
    const { lead, sprint, spend } = await startSpending();
    await lead.call('PATCH /sprints/:id', { id: sprint.id, currency: 'JPY' });
    const late = await lead.attempt('POST /spend', { sprintId: sprint.id, amount: '20.00', currency: 'EUR' });
    expect([late.status, late.body.field]).toEqual([409, 'currency']);
    expect((await spend('3200', { currency: 'JPY' })).amount).toBe('3200');
  });

  it('dates no change before the entry was made', async () => {
    const { lead, spend } = await startSpending();
    const { id, createdAt } = await spend('20');
    await lead.attempt('PATCH /spend/:id', { id, amount: '25' }, { 'edit-age-ms': String(2 * DAY_MS) });
    const [change] = (await lead.call('GET /history', { refId: id })).items;
    expect(change).toMatchObject({ kind: 'spend_changed', createdAt });
  });

  it('follows an edited amount through every level', async () => {
    const { lead, spend, view } = await startSpending();
    const { id } = await spend('1', { note: 'Device lab' });
    for (const [amount, pct, level] of [
      ['290.00', 29, 'normal'],
      ['799.60', 79, 'normal'],
      ['800.00', 80, 'warning'],
      ['996.00', 99, 'warning'],
      ['1000.00', 100, 'warning'],
      ['1000.04', 100, 'alert'],
    ] as const) {
      expect(await lead.call('PATCH /spend/:id', { id, amount })).toMatchObject({
        amount,
        note: 'Device lab',
      });
      expect((await view()).budget).toMatchObject({ pct, level });
    }
  });

  it('refuses decimals that the currency lacks', async () => {
    const { lead, sprint, spend, view } = await startSpending({
      sprint: { currency: 'JPY', budgetTotal: '200000' },
    });
    const { id } = await spend('50000');
    const added = await lead.attempt('POST /spend', { sprintId: sprint.id, amount: '10.5' });
    const edited = await lead.attempt('PATCH /spend/:id', { id, amount: '10.5' });
    for (const { status, body } of [added, edited]) expect([status, body.field]).toEqual([422, 'amount']);
    expect((await view()).budget?.pct).toBe(25);
  });

  it('names the field that is wrong', async () => {
    const { lead, sprint } = await startSpending();
    const faults = [
      ...['0', '0.00', '-5', '1e3', '1234567890123', 20].map((amount) => ({ amount })),
      { date: '2027-02-30' },
      { note: 'x'.repeat(limits.note + 1) },
    ];
    for (const fault of faults) {
      const { status, body } = await lead.attempt('POST /spend', {
        sprintId: sprint.id,
        amount: '5',
        ...fault,
      });
      expect([status, body.field]).toEqual([422, Object.keys(fault)[0]]);
    }
  });

  it('keeps the date that it was given, and otherwise takes the sprint’s day when it was entered', async () => {
    const { lead, sprint, spend } = await startSpending({
      timeZone: 'Asia/Tokyo',
      now: '2027-03-07T15:30:00Z',
    });
    expect((await spend('5')).date).toBe('2027-03-08');
    expect((await spend('5', { date: '2027-03-15' })).date).toBe('2027-03-15');
    const waited = { 'edit-age-ms': String(DAY_MS) };
    expect((await lead.call('POST /spend', { sprintId: sprint.id, amount: '5' }, waited)).date).toBe(
      '2027-03-07',
    );
  });

  it('comes back under its own id after a delete', async () => {
    const { lead, spend, view } = await startSpending();
    const { id, amount, note, date } = await spend('120.50', { note: 'Fonts', date: '2027-03-02' });
    expect((await lead.attempt('DELETE /spend/:id', { id })).status).toBe(204);
    expect((await view()).budget?.spent).toBe('0.00');
    expect((await lead.attempt('PATCH /spend/:id', { id, note: 'Late' })).status).toBe(404);
    await spend(amount, { id, note, date });
    expect((await view()).spend).toMatchObject([{ id, amount, note, date }]);
  });

  it('keeps its ledger when the sprint has no budget', async () => {
    const { spend, view } = await startSpending({ sprint: { budgetTotal: '0' } });
    await spend('5');
    expect(await view()).toMatchObject({ budget: null, spend: [{ amount: '5.00' }] });
  });

  it('is for the team’s own Leads alone', async () => {
    const { server, member, sprint, spend } = await startSpending();
    const { lead: stranger } = await formTeam(server, { domain: 'other.example' });
    const { id } = await spend('5');
    for (const [person, status] of [
      [member, 403],
      [stranger, 404],
    ] as const) {
      expect((await person.attempt('POST /spend', { sprintId: sprint.id, amount: '5' })).status).toBe(status);
      expect((await person.attempt('PATCH /spend/:id', { id, amount: '6' })).status).toBe(status);
      expect((await person.attempt('DELETE /spend/:id', { id })).status).toBe(status);
    }
  });

  it('stops at the ledger’s limit', async () => {
    const { server, team, lead, sprint, spend } = await startSpending();
    const entry = await spend('1');
    await teamStore(server.ports.engine, team.id).spend.insertAll(
      Array.from({ length: limits.sprintSpendEntries - 1 }, () => ({ ...entry, id: randomUUID() })),
    );
    const { status, body } = await lead.attempt('POST /spend', { sprintId: sprint.id, amount: '1' });
    expect([status, body.code]).toEqual([409, 'too_many']);
  });
});
