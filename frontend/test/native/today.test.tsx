import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

it('draws the burndown and budget, steps through days for a screen reader, and adds spend', async () => {
  await renderApp();
  const chart = await screen.findByRole('slider', { name: /Burndown chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326, height: 190 } } });
  expect(chart).toHaveAccessibilityValue({ text: /4 March/ });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(await screen.findByText('Finished · 3 points')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Budget' })).toHaveAccessibilityValue({ text: '60%' });

  fireEvent.press(screen.getByRole('button', { name: /Add spend/ }));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '2 500,00');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByLabelText('81% of budget')).toBeOnTheScreen();
  expect(screen.getByText('Warning')).toBeOnTheScreen();
});
