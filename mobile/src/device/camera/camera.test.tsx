import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { fakeCamera } from 'react-native-vision-camera';
import { CameraView } from '.';
import { codeAt } from './codeInView';
import { useCodeOutput } from './useCodeOutput.android';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const near = ({ value, x, y, size }) => ({
  value,
  x: expect.closeTo(x),
  y: expect.closeTo(y),
  size: expect.closeTo(size),
});

test('iOS reports codes in view coordinates, once the preview can give them', () => {
  const onCodes = jest.fn();
  const code = { value: 'ACDE3467', x: 100, y: 250, size: 80 };
  render(<CameraView onCodes={onCodes} />);
  expect(onCodes.mock.calls).toEqual([[[]]]);

  fakeCamera.previewReady = false;
  act(() => fakeCamera.show(code));
  expect(onCodes).toHaveBeenLastCalledWith([]);
  fakeCamera.previewReady = true;
  act(() => fakeCamera.show(code));
  expect(onCodes).toHaveBeenLastCalledWith([near(code)]);
});

test('Android maps the pixels of a 720 by 1280 upright frame through the crop', () => {
  const onCodes = jest.fn();
  const { result, rerender } = renderHook(() =>
    useCodeOutput({ onCodes, view: { width: 300, height: 640 } }),
  );
  const output = result.current;
  rerender({});
  expect(result.current).toBe(output);

  output.read([
    { value: 'middle', x: 360, y: 640, size: 200 },
    { value: 'corner', x: 60, y: 1280, size: 100 },
  ]);
  expect(onCodes).toHaveBeenCalledWith([
    near({ value: 'middle', x: 150, y: 320, size: 100 }),
    near({ value: 'corner', x: 0, y: 640, size: 50 }),
  ]);
});

test('a code keeps its size when it stands on a corner', () => {
  const corners = [
    { x: 0, y: -10 },
    { x: 0, y: 10 },
    { x: 10, y: 0 },
    { x: -10, y: 0 },
  ];
  expect(codeAt('A', corners)).toEqual(
    near({ value: 'A', x: 0, y: 0, size: Math.hypot(10, 10) }),
  );
});

test('a render does not set the camera up again', () => {
  render(<CameraView onCodes={() => {}} />);
  const made = fakeCamera.outputsMade;
  screen.rerender(<CameraView onCodes={() => {}} />);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 320, height: 500 } },
  });
  expect(fakeCamera.outputsMade).toBe(made);
});

test('a second view waits for the first to go, and then takes photos', async () => {
  const camera = createRef();
  const second = <CameraView key="second" ref={camera} />;
  render(<>{[<CameraView key="first" />, second]}</>);
  expect([fakeCamera.running(), camera.current]).toEqual([1, null]);

  screen.rerender(<>{[second]}</>);
  expect(await camera.current.takePhoto()).toBe('file:///cache/photo.jpg');
  expect(fakeCamera.mostAtOnce).toBe(1);
});
