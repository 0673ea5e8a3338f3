import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';

let isFailing: boolean;

function Content() {
  if (isFailing) throw new Error('Internal detail');
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  isFailing = true;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

test("displays a general message instead of the exception's text", () => {
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.queryByText(/Internal detail/)).toBeNull();
});

test('Retry renders the children again', () => {
  isFailing = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeVisible();
});
