import { backendClient } from '../backendClient';

test("a 404 that is not the backend's own is no answer", async () => {
  const backend = backendClient('', async () => ({ status: 404, data: '<html>', headers: {} }));
  expect(await backend.askHandover('h', { cancel: false })).toEqual({ status: 'noAnswer' });
});
