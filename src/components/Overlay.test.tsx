import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { Overlay } from './Overlay';

function overlay(name: string) {
  return (
    <View>
      <Overlay key={name} label={name} centered onClose={jest.fn()}>
        <Text>{name}</Text>
      </Overlay>
    </View>
  );
}

test('on iOS an overlay opens at once, but waits for one that is leaving', () => {
  jest.useFakeTimers();
  render(overlay('menu'));
  expect(screen.getByText('menu')).toBeOnTheScreen();

  screen.rerender(overlay('foods'));
  expect(screen.queryByText('foods')).toBeNull();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('foods')).toBeOnTheScreen();
});
