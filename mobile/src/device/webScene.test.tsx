import { act, render, screen } from '@testing-library/react-native';
import { WebScene } from './webScene';

async function open() {
  const onReady = jest.fn();
  render(<WebScene page="game" title="Game" onReady={onReady} />);
  await act(async () => {});
  return { onReady, view: screen.getByTestId('game-page').props };
}

test('the page goes nowhere, and no address is handed to the system', async () => {
  const { view } = await open();
  expect(view.originWhitelist).toEqual(['*']);
  expect(
    ['about:blank', 'https://example.org/', 'tel:112'].map(url =>
      view.onShouldStartLoadWithRequest({ url }),
    ),
  ).toEqual([true, false, false]);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'after %s the page starts again',
  async event => {
    const { onReady, view } = await open();
    await act(async () => view[event]());
    expect(onReady).toHaveBeenCalledTimes(2);
  },
);
