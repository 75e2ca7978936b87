import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ActionSheet } from '../../src/components/ActionSheet';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { Text } from '../../src/components/Text';
import { press, waitUntilGone } from '../support/gestures';

function OpenActionSheet({ onShare }) {
  const [visible, setVisible] = useState(true);
  const actions = [{ label: 'Share', onPress: onShare }];
  return <ActionSheet visible={visible} actions={actions} onClose={() => setVisible(false)} />;
}

test("a sheet's action waits until the sheet has slid away", async () => {
  const onShare = jest.fn();
  await renderAsync(<OpenActionSheet onShare={onShare} />);
  const slide = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withTiming');
  slide.mockImplementationOnce(() => 0);

  await press('Share');
  expect(onShare).not.toHaveBeenCalled();

  const finishSliding = slide.mock.lastCall.at(-1);
  await act(async () => finishSliding(true));
  expect(onShare).toHaveBeenCalledTimes(1);
});

test("Android's back button closes a sheet without acting", async () => {
  const onShare = jest.fn();
  await renderAsync(<OpenActionSheet onShare={onShare} />);

  await fireEventAsync(screen.root, 'requestClose');

  await waitUntilGone('Share');
  expect(onShare).not.toHaveBeenCalled();
});

test('a screen that failed to draw can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const Screen = jest.fn(() => {
    throw new Error('A bug');
  });
  await renderAsync(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );

  Screen.mockReturnValue(<Text>Contacts</Text>);
  await press('Try again');

  expect(screen.getByText('Contacts')).toBeOnTheScreen();
});
