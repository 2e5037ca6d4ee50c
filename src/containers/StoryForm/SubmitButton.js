import { Button } from '../../components/Button';

/** Submits `form` with `status`. It waits for a picked file, which would otherwise be left out. */
export function SubmitButton({
  form,
  status = 'published',
  successTitle,
  overrides,
  ...buttonProps
}) {
  const { picker, submission } = form;
  const isOwnAttempt = submission.status === status;
  return (
    <Button
      isBusy={submission.isBusy && isOwnAttempt}
      isDisabled={picker.isBusy || (submission.isBusy && !isOwnAttempt)}
      onPress={() => form.submitForm({ status, successTitle, overrides })}
      {...buttonProps}
    />
  );
}
