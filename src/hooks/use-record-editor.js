import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getConflicts, resolveConflicts } from '../utils/conflicts';
import { useDiscardGuard } from './use-discard-guard';
import { useDraft } from './use-draft';
import { useAdapters } from './use-runtime';
import { useToast, useToastDismissal } from './use-toast';

const DATE_FIELDS = ['dateOfBirth', 'signedOn'];

/** `baseValues` is part of the values so that a restored draft can still tell what was typed. */
function toFormValues(record, fields) {
  const getEmptyValue = (field) => (DATE_FIELDS.includes(field) ? null : '');
  const values = Object.fromEntries(
    fields.map((field) => [field, record[field] ?? getEmptyValue(field)]),
  );
  const { id, section, version } = record;
  return { ...values, id, section, version, baseValues: values };
}

/** Creates the form for the `fields` of `record`. Later changes of `record` do not reset it. */
export function useRecordForm(record, fields) {
  const [defaultValues] = useState(() => toFormValues(record, fields));
  return useForm({ defaultValues });
}

/**
 * Saves a form from useRecordForm, keeps its draft and guards against leaving it. When the save is
 * stale, `conflicts` compare the form with the latest record of `query`, which
 * holds either the profile or the record's list.
 */
export function useRecordEditor({ form, draftKey, saveMutation, query }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { isRestored, clearDraft } = useDraft(form, draftKey);
  const leaveScreen = useDiscardGuard(isDirty, clearDraft);
  const [conflict, setConflict] = useState(null);
  useToastDismissal();

  function finishEditing() {
    clearDraft();
    showToast(t('common.saved'));
    leaveScreen();
  }

  async function compareWithLatestRecord({ baseValues, ...typedValues }) {
    const { data } = await query.refetch();
    const savedValues = Array.isArray(data) ? data.find(({ id }) => id === typedValues.id) : data;
    if (!savedValues || savedValues.version === typedValues.version) return;
    const fields = Object.keys(baseValues);
    const conflicts = getConflicts({ fields, baseValues, typedValues, savedValues });
    if (conflicts.length === 0) {
      finishEditing();
    } else {
      saveMutation.reset();
      setConflict({ conflicts, latestValues: toFormValues(savedValues, fields) });
    }
  }

  async function saveValues(values) {
    const { baseValues, ...record } = values;
    try {
      await saveMutation.mutateAsync(record);
      finishEditing();
    } catch (error) {
      haptics.notifyError();
      if (error.code === 'version_conflict') {
        await compareWithLatestRecord(values);
      }
    }
  }

  const submit = form.handleSubmit(saveValues, () => haptics.notifyError());

  function submitResolution(conflicts) {
    const values = { ...conflict.latestValues, ...resolveConflicts(conflicts) };
    form.reset(values, { keepDefaultValues: true });
    setConflict(null);
    return submit();
  }

  return {
    submit,
    isSubmitting,
    error: isSubmitting ? null : saveMutation.error,
    isDraftRestored: isRestored,
    conflicts: conflict?.conflicts,
    submitResolution,
    dismissConflict: () => setConflict(null),
  };
}
