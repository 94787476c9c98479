import { useTranslation } from 'react-i18next';
import { useMessageForm } from '../../hooks/use-message-form';
import { TEXT_LIMITS } from '../../utils/text-limits';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { DeliveryFields } from './DeliveryFields';
import { TitleField } from './TitleField';
import { WritingPrompts } from './WritingPrompts';

const LETTER_LINE_COUNT = 8;

/** Writes a new letter, or edits the saved `message`. A recording itself cannot be edited. */
export function MessageForm({ vaultId, message }) {
  const { t } = useTranslation();
  const { form, isDraftRestored, isSaving, error, finishLater, submit } = useMessageForm(
    vaultId,
    message,
  );
  const kind = message?.kind ?? 'letter';

  return (
    <FormScreen
      title={t(message ? `messages.form.editTitle.${kind}` : 'messages.form.newLetter')}
      submitLabel={t(message ? 'common.save' : 'messages.form.savePrivate')}
      isSubmitting={isSaving}
      isDraftRestored={isDraftRestored}
      error={error}
      onSubmit={submit}
    >
      {message?.status === 'released' && (
        <Notice icon="mail-open-outline" message={t('messages.form.releasedNotice')} />
      )}
      <TitleField control={form.control} kind={kind} />
      {kind === 'letter' && (
        <>
          <TextField
            multiline
            control={form.control}
            name="body"
            variant="letter"
            label={t('messages.form.body')}
            placeholder={t('messages.form.bodyPlaceholder')}
            requiredMessage={t('messages.form.bodyRequired')}
            maxLength={TEXT_LIMITS.letter}
            minLineCount={LETTER_LINE_COUNT}
            autoCapitalize="sentences"
            autoComplete="off"
            // The page scrolls instead, which keeps the cursor above the keyboard.
            scrollEnabled={false}
          />
          <WritingPrompts form={form} />
        </>
      )}
      {!message && form.formState.isDirty && (
        <Button
          isCompact
          variant="text"
          icon="time-outline"
          label={t('messages.form.finishLater')}
          onPress={finishLater}
        />
      )}
      <DeliveryFields control={form.control} message={message} />
    </FormScreen>
  );
}
