import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Formik } from 'formik';
import { TextInput } from 'react-native';
import { number, object, string } from 'yup';

import { Button } from '@/lib/components/Button';
import { renderComponent } from '@/test/renderComponent';

import { FormMoneyField, FormQuantityField, FormSelectField, FormTextField } from './FormFields';

const schema = object({
  price: number().required('Informe o preço.'),
  quantity: number().required('Informe a quantidade.'),
  ticker: string().required('Informe o ativo.'),
});

function renderForm(values = {}) {
  const onSubmit = jest.fn(async () => undefined);
  const initialValues = { ticker: '', quantity: null, price: null, broker: null, ...values };
  renderComponent(
    <Formik initialValues={initialValues} validationSchema={schema} onSubmit={onSubmit}>
      {({ submitForm }) => (
        <>
          <FormTextField name="ticker" label="Ativo" transformText={(text) => text.toUpperCase()} />
          <FormQuantityField name="quantity" label="Quantidade" />
          <FormMoneyField name="price" label="Preço" />
          <FormSelectField
            name="broker"
            label="Corretora"
            options={[{ value: 'xp', label: 'XP' }]}
          />
          <Button label="Salvar" onPress={submitForm} />
        </>
      )}
    </Formik>,
  );
  return onSubmit;
}

it('submits the typed and selected values', async () => {
  const onSubmit = renderForm();

  await userEvent.type(screen.getByLabelText('Ativo'), 'petr4');
  await userEvent.type(screen.getByLabelText('Quantidade'), '12000');
  await userEvent.type(screen.getByLabelText('Preço'), '3142');
  await userEvent.press(screen.getByRole('button', { name: 'Corretora, Selecionar' }));
  await userEvent.press(screen.getByRole('radio', { name: 'XP' }));
  await userEvent.press(screen.getByRole('button', { name: 'Salvar' }));

  expect(onSubmit).toHaveBeenCalledWith(
    { ticker: 'PETR4', quantity: 12000, price: 3142, broker: 'xp' },
    expect.anything(),
  );
});

it('shows only the error of the field that lost focus', async () => {
  renderForm();

  fireEvent(screen.getByLabelText('Quantidade'), 'blur');

  expect(await screen.findByRole('alert')).toHaveTextContent('Informe a quantidade.');
});

it('focuses the first invalid field on submit', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus');
  renderForm({ ticker: 'PETR4' });

  fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));

  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
  expect(focus.mock.contexts[0].props['aria-label']).toBe('Quantidade');
});
