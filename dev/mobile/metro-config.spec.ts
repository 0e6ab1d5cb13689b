import { spawnSync } from 'node:child_process';

/** In a child process, since Metro does not load under React Native's Jest preset. */
function requestTransformOptions(platform, serverUrl) {
  const script = `require('./metro.config').transformer.getTransformOptions([], { platform: '${platform}' })`;
  const env = { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl };
  return spawnSync(process.execPath, ['--eval', script], { cwd: __dirname, env, encoding: 'utf8' });
}

it.each(['', 'door.example.com'])('refuses a phone bundle when EXPO_PUBLIC_SERVER_URL is "%s"', (serverUrl) => {
  expect(requestTransformOptions(process.env.EXPO_OS, serverUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_SERVER_URL must be an http or https URL'),
  });
});
