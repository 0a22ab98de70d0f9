import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { FieldRow } from './FieldRow';

function renderFieldRow(fontScale) {
  act(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } }));
  render(
    <FieldRow>
      <Text>Province</Text>
      <Text>District</Text>
    </FieldRow>,
  );
}

it('puts the fields side by side at the default text size', () => {
  renderFieldRow(1);

  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

it('stacks the fields at 130% text size', () => {
  renderFieldRow(1.3);

  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});
