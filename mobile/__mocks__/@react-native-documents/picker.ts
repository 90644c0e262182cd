export const types = { allFiles: 'public.item' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = error => 'code' in error;

export const pick = jest.fn(async () => {
  throw Object.assign(new Error('user canceled'), {
    code: errorCodes.OPERATION_CANCELED,
  });
});

export const keepLocalCopy = jest.fn(async ({ files }) =>
  files.map(({ uri, fileName }) => ({
    status: 'success',
    sourceUri: uri,
    localUri: `file:///caches/${fileName}`,
  })),
);
