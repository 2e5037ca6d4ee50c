import { useServices } from '../../../src/utils/hooks/useServices';

import { fetchDevApi } from './fetchDevApi';
import { usePolledValue } from './usePolledValue';

export function MailboxTools() {
  const { config, links } = useServices();
  const messages = usePolledValue(() =>
    fetchDevApi(config.apiUrl, 'mailbox/messages'),
  );
  const newestMessage = messages?.[0];

  return (
    <section>
      <header>
        <h2>Mailbox</h2>
        <a
          href={`${config.apiUrl}/dev/mailbox`}
          target="_blank"
          rel="noreferrer"
        >
          All mail
        </a>
      </header>
      {newestMessage ? (
        <div className="tools-row">
          <p>
            <strong>{newestMessage.code ?? newestMessage.subject}</strong>{' '}
            <small>for {newestMessage.recipient}</small>
          </p>
          {newestMessage.link && (
            <button onClick={() => links.emitUrl(newestMessage.link)}>
              Open link
            </button>
          )}
        </div>
      ) : (
        <small>{messages ? 'No mail yet.' : 'Waiting for the API…'}</small>
      )}
    </section>
  );
}
