import { onlineManager } from '@tanstack/react-query';
import { cleanup, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n/createI18n.js';
import { ErrorState } from '../index.js';

function renderErrorState(code) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorState error={{ code }} onRetry={() => {}} />
    </I18nextProvider>,
  );
}

afterEach(() => {
  cleanup();
  onlineManager.setOnline(true);
});

test.each([
  { isOnline: false, expectedTitle: "You're offline" },
  { isOnline: true, expectedTitle: "We can't reach Studiolo" },
])(
  'a connection error reads $expectedTitle if isOnline is $isOnline',
  ({ isOnline, expectedTitle }) => {
    onlineManager.setOnline(isOnline);

    renderErrorState('offline');

    expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
  },
);

test('a timeout offers a retry', () => {
  renderErrorState('timeout');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a refused read offers no retry', () => {
  renderErrorState('forbidden');

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
