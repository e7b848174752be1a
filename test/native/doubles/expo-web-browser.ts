export const openAuthSessionAsync = jest.fn();
