import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import type {
  CameraViewProps,
  ScannedObject,
  UseObjectOutputProps,
} from 'react-native-vision-camera';

/** A code in front of the lens: its centre and side in view dp. */
export interface ShownCode {
  value: string;
  x: number;
  y: number;
  size: number;
}

export const cornersOf = ({ x, y, size }: Omit<ShownCode, 'value'>) =>
  [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ].map(([right, down]) => ({
    x: x + (right * size) / 2,
    y: y + (down * size) / 2,
  }));

const mounted = new Set<{ current: CameraViewProps }>();

/** The tests' side of the camera. Call `show` and `fail` inside `act`. */
export const fakeCamera = {
  previewReady: true,
  mostAtOnce: 0,
  outputsMade: 0,
  capture: jest.fn(async () => ({ filePath: '/cache/photo.jpg' })),
  running: () => mounted.size,
  /** One frame with these codes in it. A bare string is a code at (195, 400). */
  show(...codes: Array<string | ShownCode>) {
    const frame = codes.map(code =>
      typeof code === 'string'
        ? { value: code, x: 195, y: 400, size: 120 }
        : code,
    );
    for (const { current } of [...mounted]) {
      current.outputs?.forEach(output =>
        (output as { read?(codes: ShownCode[]): void }).read?.(frame),
      );
    }
  },
  fail(error: Error) {
    mounted.forEach(({ current }) => current.onError?.(error));
  },
};

export function Camera(props: CameraViewProps) {
  const latest = useRef(props);
  latest.current = props;
  useImperativeHandle(props.ref as never, () => ({
    convertScannedObjectCoordinatesToViewCoordinates(object: {
      inView: ScannedObject;
    }) {
      if (!fakeCamera.previewReady) {
        throw new Error('Camera Preview is not yet ready!');
      }
      return object.inView;
    },
  }));
  useEffect(() => {
    mounted.add(latest);
    fakeCamera.mostAtOnce = Math.max(fakeCamera.mostAtOnce, mounted.size);
    latest.current.onPreviewStarted?.();
    return () => {
      mounted.delete(latest);
    };
  }, []);
  return <View testID="camera" />;
}

/** Like the real hooks, makes a new output whenever `formats` is a new array. */
export function useReader(
  formats: string[],
  read: (codes: ShownCode[]) => void,
) {
  const output = useMemo(() => {
    fakeCamera.outputsMade++;
    return { formats, currentResolution: { width: 1280, height: 720 } };
  }, [formats]);
  return Object.assign(output, { read });
}

export const useObjectOutput = ({
  types,
  onObjectsScanned,
}: UseObjectOutputProps) =>
  useReader(types, codes => {
    if (types.includes('qr') && codes.length > 0) {
      onObjectsScanned?.(
        codes.map(({ value, ...place }) => ({
          value,
          cornerPoints: cornersOf({ x: 0.5, y: 0.5, size: 0.1 }),
          inView: { value, cornerPoints: cornersOf(place) },
        })) as never,
      );
    }
  });

const photoOutput = { capturePhotoToFile: fakeCamera.capture };
export const usePhotoOutput = () => photoOutput;
export const isScannedCode = (object: ScannedObject) => 'value' in object;
export const CommonResolutions = { QHD_4_3: { width: 1944, height: 2592 } };
