import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Alert } from 'react-native';
import { keepDraft } from '@/hooks/useDocDraft';
import { changeDoc } from '@/hooks/useDocs';
import { projectionOf } from '@/lib/cache/queryClient';
import { queueEdit } from '@/lib/edits';
import { viewerAt } from '@/lib/viewer';
import { useAccount } from '@/store/account';
import { renderApp } from './support/renderApp';

const OUTLINE = 'Outline the sprint demo';
const focusItem = (name: string) => screen.findByRole('checkbox', { name });
const openItems = () => screen.queryAllByRole('checkbox', { checked: false });

async function quickAdd(text: string) {
  const box = await screen.findByLabelText('Add a focus item');
  fireEvent.changeText(box, text);
  await act(async () => fireEvent(box, 'submitEditing'));
}

it('treats a stand-in that times out as offline, and syncs when it answers again', async () => {
  const { demo, api, queue } = await renderApp();
  await focusItem(OUTLINE);
  demo!.standIn.failWith('timeout');
  await quickAdd('Call the harbour');
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('1 edit waiting')).toBeOnTheScreen();
  expect(await focusItem('Call the harbour')).toBeOnTheScreen();

  demo!.standIn.failWith(null);
  await waitFor(() => expect(queue.store.getState().edits).toEqual([]));
  expect(screen.queryByText('Offline')).toBeNull();
  expect((await api.request('GET /today', {})).focus.at(-1)?.text).toBe('Call the harbour');
});

it('asks for sign-in when the stand-in answers 401, and keeps the edit', async () => {
  const { demo, queue } = await renderApp();
  await focusItem(OUTLINE);
  demo!.standIn.failWith('unauthorized');
  await quickAdd('Call the harbour');
  await waitFor(() => expect(useAccount.getState().workspace).toBeNull());
  expect(queue.store.getState().edits).toMatchObject([
    { refusal: null, input: { text: 'Call the harbour' } },
  ]);
});

it('fixes spend that was typed in a currency that the sprint no longer has', async () => {
  const { api, queue } = await renderApp('/outbox');
  const { projectId } = (await api.request('GET /today', {})).sprints[0]!.sprint;
  const plan = {
    projectId,
    name: 'Osaka',
    startDate: '2027-04-05',
    endDate: '2027-04-16',
    committedPoints: 20,
  };
  const { id } = await api.request('POST /sprints', { ...plan, budgetTotal: '200000', currency: 'JPY' });
  const spend = { sprintId: id, amount: '20.00', currency: 'EUR', date: '2027-03-03' };
  await act(async () => queueEdit('POST /spend', spend, { label: 'Add spend' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Fix' }));
  fireEvent.changeText(await screen.findByLabelText('Currency'), 'jpy');
  fireEvent.changeText(screen.getByLabelText('Amount'), '3 200');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save and send' })));

  await waitFor(() => expect(queue.store.getState().edits).toEqual([]));
  const view = await api.request('GET /sprints/:id', { id });
  expect(view.spend).toMatchObject([{ amount: '3200', date: '2027-03-03' }]);
});

it('shows unsent doc text at its own revision, so that saving on top of it can’t overwrite a teammate', async () => {
  const { api, demo, queue, userId } = await renderApp();
  const projectId = (await api.request('GET /projects', {})).items[0]!.id;
  const { id } = await api.request('POST /docs', { projectId, kind: 'note', title: 'Fares', body: 'First' });
  const doc = await api.request('GET /docs/:id', { id });
  demo!.standIn.failWith('timeout');
  await act(() => changeDoc(doc, { body: 'Mine' }, doc.revision));

  const newer = { ...doc, body: 'Theirs', revision: doc.revision + 1 };
  const changes = queue.store.getState().edits.flatMap((edit) => edit.changes);
  const shown = projectionOf('GET /docs/:id').apply!(newer, changes, { id }, viewerAt(userId));
  expect(shown).toMatchObject({ body: 'Mine', revision: doc.revision });
});

it('asks before signing out with an unsaved doc draft', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const workspace = await renderApp('/settings');
  keepDraft('a-doc', { changes: { body: 'Half a thought' }, baseRevision: 1 });
  fireEvent.press(await screen.findByRole('button', { name: 'Leave the demo' }));
  await waitFor(() => expect(alert).toHaveBeenCalled());
  expect(useAccount.getState().workspace).toBe(workspace);
});

it('lets a screen reader move an item', async () => {
  await renderApp();
  fireEvent(await focusItem(OUTLINE), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await waitFor(() => expect(openItems().at(-2)).toHaveAccessibleName(OUTLINE));
});

it.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, a finished list sets off %i bursts', async (isReduced, bursts) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
  await renderApp();
  await focusItem(OUTLINE);
  for (let left = openItems().length; left > 0; left--)
    await act(async () => fireEvent.press(openItems()[0]!));
  expect(screen.getByText('That’s everything for today')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('spark-burst', { includeHiddenElements: true })).toHaveLength(bursts);
});
