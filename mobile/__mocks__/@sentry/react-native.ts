export const init = jest.fn();
export const captureException = jest.fn();
export const addBreadcrumb = jest.fn();
