import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useSaveShare } from '../../hooks/use-shares';
import { useToast } from '../../hooks/use-toast';
import { useTwoStepOffer } from '../../hooks/use-two-step-offer';
import { getRequesters } from '../../utils/emergency-plan';
import { SECTIONS, sortSections } from '../../utils/sections';
import { isSectionGranted, isShareReachable } from '../../utils/shares';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Toggle } from '../common/Toggle';
import { SectionsField } from '../sharing/SectionsField';
import { AccessPreview } from './AccessPreview';

/** One grantee's part of the emergency plan, with a preview of the unsaved values. */
export function PlanForm({ share, shares, messages }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveShare = useSaveShare();
  const offerTwoStep = useTwoStepOffer();
  const { control, handleSubmit, formState, setValue } = useForm({
    defaultValues: {
      canRequestAccess: share.canRequestAccess,
      emergencySections: sortSections(share.emergencySections),
      inviteOnAccess: share.inviteOnAccess,
    },
  });
  const values = useWatch({ control });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const closedSections = SECTIONS.filter((section) => !isSectionGranted(share, section));
  const name = share.label;

  function getToggleProps(fieldName) {
    return {
      label: t(`emergency.form.${fieldName}`, { name }),
      description: t(`emergency.form.${fieldName}Hint`),
      value: values[fieldName],
      onChange: (value) => setValue(fieldName, value, { shouldDirty: true }),
    };
  }

  function submitPlan(fields) {
    const isFirstRequester = fields.canRequestAccess && getRequesters(shares).length === 0;
    saveShare.mutate(
      { id: share.id, ...fields },
      {
        onSuccess() {
          showToast(t('emergency.form.saved', { name }));
          leaveScreen();
          if (isFirstRequester) offerTwoStep();
        },
      },
    );
  }

  return (
    <FormScreen
      title={t('emergency.form.title', { name })}
      submitLabel={t('emergency.form.save')}
      isSubmitting={saveShare.isPending}
      error={saveShare.error}
      onSubmit={handleSubmit(submitPlan)}
    >
      <RowGroup>
        <Toggle {...getToggleProps('canRequestAccess')} />
        {!isShareReachable(share) && <Toggle {...getToggleProps('inviteOnAccess')} />}
      </RowGroup>
      {closedSections.length > 0 ? (
        <SectionsField
          control={control}
          name="emergencySections"
          label={t('emergency.form.sections', { name })}
          sections={closedSections}
        />
      ) : (
        <Notice message={t('emergency.form.allSections', { name })} />
      )}
      <AccessPreview share={{ ...share, ...values }} shares={shares} messages={messages} />
    </FormScreen>
  );
}
