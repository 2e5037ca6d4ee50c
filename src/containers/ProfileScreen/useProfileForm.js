import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { saveProfile } from '../../actions/account';
import { getErrorMessage } from '../../api/errors';
import { isDisplayNameValid } from '../../domain/names';
import { toastShown } from '../../reducers/toast';
import { selectProfile } from '../../selectors/session';
import { useRequest } from '../../utils/hooks/useRequest';

/** `photo` is the picked LocalMedia, null once the avatar is removed, or undefined if untouched. */
export function useProfileForm() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const { isPending, error, sendRequest } = useRequest();
  const [editedName, setEditedName] = useState();
  const [photo, setPhoto] = useState();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const uploadControllerRef = useRef(null);

  const savedName = profile?.displayName ?? '';
  const name = editedName ?? savedName;

  // The screen closes during an upload only when the user discards their changes.
  useEffect(() => () => uploadControllerRef.current?.abort(), []);

  async function submitForm() {
    setIsSubmitted(true);
    if (!isDisplayNameValid(name)) {
      return;
    }
    uploadControllerRef.current = new AbortController();
    const { signal } = uploadControllerRef.current;
    const displayName = name.trim();
    if (await sendRequest(saveProfile({ displayName, photo, signal }))) {
      dispatch(toastShown({ title: t('saved') }));
      setIsSaved(true);
    }
  }

  return {
    name,
    setName: setEditedName,
    isSubmitted,
    photo,
    setPhoto,
    avatarKey: photo === undefined ? profile?.avatarKey : null,
    hasChanges: name.trim() !== savedName || photo !== undefined,
    isSaving: isPending,
    isSaved,
    saveError: getErrorMessage(error),
    submitForm,
  };
}
