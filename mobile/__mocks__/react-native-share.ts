const open = jest.fn(async () => ({ success: true, message: '' }));

afterEach(() => open.mockClear());

export default { open };
