import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { beginDemo } from '@/lib/session';
import { currentWorkspace } from '@/store/account';
import { renderRoutes } from './support/renderApp';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'plan.csv', size: 40, uri: 'file:///plan.csv' }] }),
}));
jest.mock('@/services/documentBytes', () => ({
  readDocumentBytes: async () => new TextEncoder().encode('Task;Points\nCafé map;3\n'),
}));

it('imports a picked file into the stand-in', async () => {
  await beginDemo();
  const { api } = currentWorkspace();
  const id = (await api.request('GET /today', {})).sprints[0]?.sprint.id ?? '';
  await renderRoutes(`/sprint/${id}/import`);
  fireEvent.press(await screen.findByText('Choose a file'));
  fireEvent.press(await screen.findByText('Import 1 task'));
  await waitFor(async () => {
    const { tasks } = await api.request('GET /sprints/:id', { id });
    expect(tasks.at(-1)).toMatchObject({ title: 'Café map', points: 3 });
  });
});
