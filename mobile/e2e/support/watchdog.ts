/** Collects what no journey may cause: a console error, or a request to another host. */
export function watchContext(context, serverUrl) {
  const faults = [];
  const expected = [];

  context.on(
    'console',
    message =>
      message.type() === 'error' &&
      faults.push(`${message.text()} ${message.location().url}`),
  );
  context.on('weberror', thrown => faults.push(thrown.error().stack));
  context.on('request', request => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== serverUrl) {
      faults.push(`Request to ${request.url()}`);
    }
  });

  return {
    /** Chromium itself logs each failed request. A journey names the failures that it provokes. */
    expectFailure: reason =>
      expected.push(new RegExp(`^Failed to load resource: .*${reason}`)),
    faults: () =>
      faults.filter(fault => !expected.some(pattern => pattern.test(fault))),
  };
}
