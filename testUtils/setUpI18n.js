import { i18n } from '../src/i18n';

i18n.options.saveMissing = true;
i18n.on('missingKey', (languages, namespace, key) => {
  throw new Error(`Missing translation key ${namespace}:${key}`);
});
