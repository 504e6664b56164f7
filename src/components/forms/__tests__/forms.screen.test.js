import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';

import { OperationError } from '../../../domain/errors.js';
import { createTextSchema } from '../../../domain/fields.js';
import { createI18n } from '../../../i18n/createI18n.js';
import { ServicesProvider } from '../../../services/ServicesProvider.js';
import { Button, FormError, FormTextField, useZodForm } from '../../index.js';

const schema = z.object({ title: createTextSchema(10) });
const FIELD_ERROR = new OperationError('too-long', 'title exceeds 3', { field: 'title', limit: 3 });

function TitleForm({ onSubmit }) {
  const form = useZodForm({ schema, initialValues: { title: '' }, onSubmit });
  return (
    <>
      <FormTextField form={form} name="title" label="Title" />
      <FormError form={form} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

async function submitTitle(title, onSubmit, crashReporter = { captureError() {} }) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ServicesProvider services={{ crashReporter }}>
        <TitleForm onSubmit={onSubmit} />
      </ServicesProvider>
    </I18nextProvider>,
  );
  await userEvent.paste(screen.getByLabelText('Title'), title);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('submits the values as the schema parsed them', async () => {
  const onSubmit = jest.fn();

  await submitTitle(' Yoga ', onSubmit);

  expect(onSubmit).toHaveBeenCalledWith({ title: 'Yoga' }, expect.anything());
});

test('shows a validation error at its field', async () => {
  await submitTitle('', jest.fn());

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('ignores a second tap while submitting', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await submitTitle('Yoga', onSubmit);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('keeps the input after a failed submit', async () => {
  await submitTitle('Yoga', () => Promise.reject(new OperationError('offline', 'no connection')));
  await screen.findByText("You're offline. Connect and try again.");

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Yoga');
});

test('clears the server error of a field when that field changes', async () => {
  await submitTitle('Yoga', () => Promise.reject(FIELD_ERROR));
  await screen.findByText('Use at most 3 characters.');

  await userEvent.paste(screen.getByLabelText('Title'), 'Yin');

  expect(screen.queryByText('Use at most 3 characters.')).not.toBeOnTheScreen();
});

test('reports an error without a code to the crash reporter', async () => {
  const error = new TypeError('course is undefined');
  const captureError = jest.fn();

  await submitTitle('Yoga', () => Promise.reject(error), { captureError });

  expect(captureError).toHaveBeenCalledWith(error);
});
