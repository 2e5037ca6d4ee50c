// `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview.
const { spawnSync } = require('node:child_process');
const os = require('node:os');

const { concurrently } = require('concurrently');

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const POETRY_RUN = 'poetry -P server run';
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|u?tun|vboxnet|veth|virbr|vmnet|wg)/;

function findLanAddress() {
  const lanInterface = Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

function buildCommands(lanHost) {
  const apiUrl = `http://${lanHost}:${API_PORT}`;
  const serverEnvironment = { PUBLIC_URL: apiUrl, PYTHONUNBUFFERED: '1' };
  const expoEnvironment = {
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
  return [
    {
      name: 'api',
      command: `${POETRY_RUN} uvicorn dev.server.main:app --host 0.0.0.0 --port ${API_PORT} --no-access-log --timeout-graceful-shutdown 1 --reload --reload-dir server/alongside --reload-dir dev/server`,
      env: serverEnvironment,
    },
    {
      name: 'worker',
      command: `${POETRY_RUN} celery --quiet --app dev.server.worker worker --beat`,
      env: serverEnvironment,
    },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        ...expoEnvironment,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
    {
      name: 'preview',
      command: `expo start dev/app --web --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ];
}

function main() {
  const { status } = spawnSync(`${POETRY_RUN} python -m dev.server.prepare`, {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }

  const lanHost = process.env.LAN_HOST || findLanAddress();
  console.log(`
  Browser preview    http://localhost:${PREVIEW_PORT}
  Development build  http://${lanHost}:${METRO_PORT}
  Mailbox            http://${lanHost}:${API_PORT}/dev/mailbox
  API docs           http://localhost:${API_PORT}/dev/docs
`);
  const { result } = concurrently(buildCommands(lanHost), {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  });
  // concurrently has already printed which command failed.
  result.catch(() => process.exit(1));
}

main();
