import { randomUUID } from 'node:crypto';
import { created, updated } from '@cockpit/core/offline/rowChanges';
import { nextOrder } from '@cockpit/core/rules/focus';
import { taskTransition } from '@cockpit/core/rules/tasks';
import type { Task, TaskChanges } from '@cockpit/core/schemas/tasks';
import { onTestFinished, vi } from 'vitest';
import { startSprintingTeam } from '../../../../backend/test/support/api';
import { USUAL_NOW } from '../../../../backend/test/support/server';
import { openDevice, type Device, type DeviceOptions } from './device';

export const THURSDAY = USUAL_NOW.slice(0, 10);

let lastSeq = 2 ** 52;
const stamp = () => ({ id: randomUUID(), seq: ++lastSeq, createdAt: USUAL_NOW });
const sprintOn = (device: Device) => device.today().sprints[0]!.sprint;

/** The Lead's device with Today read. Retries and saves wait for the test to move the timers. */
export async function startDevice(options?: DeviceOptions) {
  const team = await startSprintingTeam();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const device = await openDevice(team.server, team.lead, options);
  await device.fetch('GET /today');
  await device.app().persistence.flush();
  return { ...team, device };
}

export async function addFocus(device: Device, text: string, inForm = false) {
  const input = { date: THURSDAY, refType: 'free', refId: null, text } as const;
  const item = {
    ...stamp(),
    ...input,
    userId: device.person.id,
    order: nextOrder(device.today().focus),
    done: false,
  };
  await device.edit('POST /focus', { id: item.id, ...input }, [created('focusItems', item)], inForm);
  return item;
}

export async function addTask(device: Device, title: string, points: number) {
  const { id: sprintId, projectId } = sprintOn(device);
  const unset = { assigneeId: null, doneAt: null, doneOn: null, blockedReason: null, releaseId: null };
  const task: Task = { ...stamp(), ...unset, projectId, sprintId, number: 0, title, points, status: 'todo' };
  await device.edit('POST /tasks', { id: task.id, sprintId, title, points }, [created('tasks', task)]);
  return task;
}

export function changeTask(device: Device, task: Task, changes: TaskChanges) {
  const set = taskTransition(task, changes, { at: USUAL_NOW, day: THURSDAY });
  return device.edit('PATCH /tasks/:id', { id: task.id, ...changes }, [updated('tasks', task, set)]);
}

/** It brings no id, so the idempotency key alone keeps it from doubling. */
export function addSpend(device: Device, amount: string, note = '') {
  return device.edit('POST /spend', { sprintId: sprintOn(device).id, amount, note, date: THURSDAY });
}
