import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findInvalidInviteCharacters,
  INVITE_CODE_LENGTH,
} from '../../domain/inviteCode';
import { parseCodeEdit, parsePastedText } from '../../domain/inviteCodeEntry';
import { useServices } from '../../utils/hooks/useServices';

function buildHint(t, { code, rejection, isSubmitted }) {
  const invalidCharacters = findInvalidInviteCharacters(code);
  if (rejection) {
    return t(`rejections.${rejection}`);
  }
  if (invalidCharacters.length > 0) {
    return t('invalidCharacters', { characters: invalidCharacters.join(', ') });
  }
  if (isSubmitted && code && code.length < INVITE_CODE_LENGTH) {
    return t('incomplete', { count: code.length });
  }
  return undefined;
}

/** The state of an InviteCodeField. A rejected edit keeps `code` and sets `hint`. */
export function useCodeEntry(initialCode = '') {
  const { t } = useTranslation('inviteCodeField');
  const { clipboard } = useServices();
  const [entry, setEntry] = useState({ code: initialCode });
  const { code } = entry;

  async function pasteText() {
    const text = await clipboard.readText();
    setEntry({ code, ...parsePastedText(text), isSubmitted: true });
  }

  return {
    code,
    hint: buildHint(t, entry),
    setCode: (nextCode) => setEntry({ code: nextCode }),
    changeText: (text) => setEntry({ code, ...parseCodeEdit(code, text) }),
    submitCode: () => setEntry({ code, isSubmitted: true }),
    pasteText,
  };
}
