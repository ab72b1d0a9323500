import { createSocket } from '../createSocket';

test.each([
  ['https://api.shapeshore.test', '/socket.io'],
  ['https://api.shapeshore.test/', '/socket.io'],
  ['https://api.shapeshore.test/v1', '/v1/socket.io'],
])('apiBaseUrl=%s gives path=%s in the root namespace', (apiBaseUrl, path) => {
  expect(createSocket(apiBaseUrl, 'token')).toMatchObject({
    nsp: '/',
    auth: { token: 'token' },
    connected: false,
    io: {
      uri: 'https://api.shapeshore.test',
      opts: { path, transports: ['websocket'] },
    },
  });
});
