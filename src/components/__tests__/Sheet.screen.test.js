import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '../../i18n/createI18n.js';
import { Sheet } from '../index.js';

function swipeSheet(panEvent) {
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Sheet visible title="Filters" onClose={onClose} />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  fireGestureHandler(getByGestureTestId('swipe-down'), [panEvent]);
  return onClose;
}

test('closes after a downward swipe of its title', () => {
  expect(swipeSheet({ translationY: 120, velocityY: 0 })).toHaveBeenCalledTimes(1);
});

test('stays open after a short, slow drag', () => {
  expect(swipeSheet({ translationY: 30, velocityY: 100 })).not.toHaveBeenCalled();
});
