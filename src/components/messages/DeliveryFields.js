import { useRouter } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShares } from '../../hooks/use-shares';
import { getRecipientOptions } from '../../utils/messages';
import { Button } from '../common/Button';
import { ChipField } from '../common/ChipField';
import { Field } from '../common/Field';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Toggle } from '../common/Toggle';
import { DeliveryWarnings } from './DeliveryWarnings';

/** The recipients and "Deliver after my death". `message` is the saved message, if there is one. */
export function DeliveryFields({ control, message }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: shares = [] } = useShares();
  const recipientShareIds = useWatch({ control, name: 'recipientShareIds' });
  const { field: releaseOnDeathField } = useController({ control, name: 'releaseOnDeath' });
  const releaseOnDeath = releaseOnDeathField.value;
  const isReleased = message?.status === 'released';
  const options = getRecipientOptions(shares, [
    ...recipientShareIds,
    ...(message?.recipientShareIds ?? []),
  ]);

  return (
    <>
      {options.length > 0 ? (
        <ChipField
          isMultiple
          control={control}
          name="recipientShareIds"
          label={t('messages.form.recipients')}
          hint={recipientShareIds.length === 0 ? t('messages.form.recipientsHint') : undefined}
          options={options}
          rules={{ required: isReleased && t('messages.form.recipientsRequired') }}
        />
      ) : (
        <Field label={t('messages.form.recipients')}>
          <Notice icon="people-outline" message={t('messages.form.noShares')}>
            <Button
              isCompact
              variant="secondary"
              label={t('messages.form.invite')}
              onPress={() => router.navigate('/share/form')}
            />
          </Notice>
        </Field>
      )}
      <RowGroup>
        <Toggle
          label={t('messages.form.releaseOnDeath')}
          description={t('messages.form.releaseOnDeathDescription')}
          value={releaseOnDeath}
          onChange={releaseOnDeathField.onChange}
        />
      </RowGroup>
      <DeliveryWarnings
        message={{ status: message?.status, recipientShareIds, releaseOnDeath }}
        shares={shares}
      />
    </>
  );
}
