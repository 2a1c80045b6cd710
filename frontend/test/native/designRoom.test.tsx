import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { links } from '@/lib/links';
import { renderApp } from './support/renderApp';

const mockFiles = new Set(['cache/Checkout.heic']);

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'cache/Checkout.heic', fileName: 'Checkout.heic' }],
  }),
}));

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create = () => undefined;
    copy = (target: Entry) => mockFiles.add(target.uri);
    delete = () => mockFiles.delete(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents' } };
});

it('uploads a photo to the stand-in, and pins a comment where it is tapped', async () => {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  const { api } = await renderApp(links.projects);
  const [project] = (await api.request('GET /projects', {})).items;
  await screen.findByText('Ferry app');
  act(() => router.push(links.room(project!.id, 'designs')));

  await user.press(await screen.findByLabelText('New design'));
  await user.press(screen.getByText('Photo library'));
  await screen.findByText('Checkout.heic');
  await user.press(screen.getByText('Upload'));
  await user.press(await screen.findByRole('button', { name: 'Checkout' }));

  const surface = await screen.findByLabelText('Pin a comment on the mockup');
  expect([...mockFiles]).toEqual(['cache/Checkout.heic']);
  fireEvent(surface, 'layout', { nativeEvent: { layout: { width: 200, height: 400 } } });
  await act(async () => undefined);
  act(() => fireGestureHandler(getByGestureTestId('mockup'), [{ x: 50, y: 300 }]));
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Too tight');
  await user.press(screen.getByText('Add pin'));
  expect(await screen.findByLabelText('Pin 1')).toHaveStyle({ left: '25%', top: '75%' });
});
