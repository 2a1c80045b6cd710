import notifee from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from './support/renderApp';

async function teammateLogsBug(
  { demo, api, preferences }: Awaited<ReturnType<typeof renderApp>>,
  title: string,
) {
  await waitFor(() => expect(Object.keys(preferences.getState()).join()).toContain('notifiedUpTo'));
  const projectId = (await api.request('GET /projects', {})).items[0]!.id;
  const post = (path: string, body: Record<string, unknown>, token?: string) =>
    demo!.standIn.answer({ method: 'POST', path, body, token });
  const { body } = await post('/auth/login', { email: 'jonas@example.com', password: 'sample-team' });
  await act(() =>
    post(
      '/bugs',
      { projectId, title, severity: 'critical', steps: 'Hold it to the gate' },
      (body as { token: string }).token,
    ),
  );
}

it('shows a teammate’s update through notifee, as text, and a tap opens its item', async () => {
  await teammateLogsBug(await renderApp('/projects'), 'Crash on <b>scan');
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  const [notification] = jest.mocked(notifee.displayNotification).mock.calls[0]!;
  expect(notification.body).toContain(Platform.OS === 'android' ? 'Crash on &lt;b>scan' : 'Crash on <b>scan');
  expect(notification.android).toMatchObject({ pressAction: { id: 'default' } });

  const [onEvent] = jest.mocked(notifee.onForegroundEvent).mock.calls[0]!;
  await act(async () => onEvent({ type: 1, detail: { notification } }));
  expect(await screen.findByText('Hold it to the gate')).toBeOnTheScreen();
});
