import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { launch, openChapter, tap, wait } from './phone';

async function press(...keys) {
  for (const key of keys) {
    fireEvent.press(screen.getByTestId(`key-${key}`));
    await wait();
  }
}

test('a part is typed on the keypad alone, at the caret that the phone reports', async () => {
  // React Native's stand-in for the field lacks this method of the real one.
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  await launch();
  await openChapter('6e-fractions', 'Exercises');
  fireEvent.press(screen.getAllByText('Answer')[0]);
  await wait(500);
  const field = screen.getByLabelText('Your answer');
  expect(field.props.inputMode).toBe('none');
  fireEvent(field, 'focus');
  await press('1', '/', '6', 'submit');
  expect(screen.getByTestId('remark-wrong')).toHaveTextContent(/la part blanche/);

  await tap('Change my answer');
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await press('erase', '5');
  expect(field).toHaveDisplayValue('5/6');
  expect(setSelection).toHaveBeenLastCalledWith(1, 1);
  await press('submit');
  expect(screen.getByTestId('remark-solved')).toBeOnTheScreen();
});
