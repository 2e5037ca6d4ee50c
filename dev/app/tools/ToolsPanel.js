import { useState } from 'react';
import { createPortal } from 'react-dom';

import { ClockTools } from './ClockTools';
import { DeviceTools } from './DeviceTools';
import { LoginTools } from './LoginTools';
import { MailboxTools } from './MailboxTools';
import { NotificationTools } from './NotificationTools';

// The body is the phone frame, because modals attach to it. The panel is therefore its sibling.
const panelContainer = document.documentElement.appendChild(
  document.createElement('div'),
);

export function ToolsPanel() {
  const [isOpen, setIsOpen] = useState(false);

  return createPortal(
    <aside className="tools" aria-label="Development tools" data-open={isOpen}>
      <button
        className="tools-tab"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        Tools
      </button>
      <div className="tools-content">
        <LoginTools />
        <MailboxTools />
        <ClockTools />
        <NotificationTools />
        <DeviceTools />
      </div>
    </aside>,
    panelContainer,
  );
}
