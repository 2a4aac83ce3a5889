import { act, render, screen } from '@testing-library/react-native';
import Toasts from '../../components/ui/Toasts.js';
import { hideToast, showToast } from '../../stores/toasts.js';

test('a toast that comes as another is leaving still shows', () => {
  jest.useFakeTimers();
  render(<Toasts />);
  act(() => showToast('First'));
  act(() => jest.advanceTimersByTime(1000));
  act(hideToast);
  act(() => showToast('Second'));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('Second')).toBeTruthy();
});
