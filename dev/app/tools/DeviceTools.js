import { useState, useSyncExternalStore } from 'react';

import { useServices } from '../../../src/utils/hooks/useServices';

const SEEDED_INVITE_CODE = 'K7MQ4XRA';

export function DeviceTools() {
  const { backgroundTask, camera, config, links, network } = useServices();
  const isOnline = useSyncExternalStore(network.addListener, network.isOnline);
  const [link, setLink] = useState(
    `${config.apiUrl}/join#${SEEDED_INVITE_CODE}`,
  );

  return (
    <section>
      <header>
        <h2>Device</h2>
      </header>
      <div className="tools-row">
        <button
          aria-pressed={!isOnline}
          onClick={() => network.setOnline(!isOnline)}
        >
          Offline
        </button>
        <button onClick={backgroundTask.runTask}>Run background task</button>
      </div>
      <input
        aria-label="Link or QR code text"
        value={link}
        onChange={(event) => setLink(event.target.value)}
      />
      <div className="tools-row">
        <button onClick={() => links.emitUrl(link)}>Open as link</button>
        <button onClick={() => camera.emitScan(link)}>
          Show to the QR scanner
        </button>
      </div>
    </section>
  );
}
