/** Only the headers of a picture of 900 × 1200. */
const pictures = {
  png: '89504e470d0a1a0a0000000d4948445200000384000004b00806000000',
  jpg: 'ffd8ffc000110804b0038403012200021101031101ffd9',
};

export const captureRef = jest.fn(async (view, { format }) => {
  if (!view.current) {
    throw new Error('findNodeHandle failed to resolve view');
  }
  return Buffer.from(pictures[format], 'hex').toString('base64');
});

afterEach(() => captureRef.mockClear());
