import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-go-back';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

/** Asks for a PDF's own password, which is never stored. Cancel closes the viewer. */
export function PdfPasswordDialog({ rejectedPassword, onSubmit }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [errors] = useState(() =>
    rejectedPassword
      ? { password: { type: 'rejected', message: t('documents.viewer.passwordIncorrect') } }
      : undefined,
  );
  const form = useForm({ defaultValues: { password: rejectedPassword ?? '' }, errors });
  const submitPassword = form.handleSubmit(({ password }) => onSubmit(password));

  return (
    <Dialog
      icon="lock-closed-outline"
      color="info"
      title={t('documents.viewer.passwordTitle')}
      message={t('documents.viewer.passwordMessage')}
      confirmLabel={t('documents.detail.open')}
      onConfirm={submitPassword}
      onCancel={goBack}
    >
      <TextField
        control={form.control}
        name="password"
        label={t('documents.viewer.password')}
        requiredMessage={t('documents.viewer.passwordRequired')}
        isPassword
        autoFocus
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
    </Dialog>
  );
}
