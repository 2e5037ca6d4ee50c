import { registerApp } from '../../src/registerApp';

import { createPreviewServices } from './browser/createPreviewServices';
import { DevToolsWrapper } from './tools/DevToolsWrapper';

// Playwright controls the fakes through this global.
window.services = createPreviewServices();

registerApp(window.services, { Wrapper: DevToolsWrapper });
