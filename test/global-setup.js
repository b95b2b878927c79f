const { startPythonServer } = require('./support/processes');

module.exports = async () => {
  // Far from India, so that a date taken from the phone's time zone fails a test.
  process.env.TZ = 'America/Los_Angeles';
  const realServer = await startPythonServer(['dev.serve', '--isolated', '--demo']);
  const fakeServer = await startPythonServer(['fake_server']);
  globalThis.testServers = [realServer, fakeServer];
  process.env.REAL_API_URL = realServer.url;
  process.env.FAKE_API_URL = fakeServer.url;
};
