import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SHARE_LEVELS } from '../../utils/shares';
import { SelectField } from '../common/SelectField';
import { SectionsField } from './SectionsField';

export function AccessLevelFields({ control }) {
  const { t } = useTranslation();
  const level = useWatch({ control, name: 'level' });
  return (
    <>
      <SelectField
        control={control}
        name="level"
        label={t('sharing.form.level')}
        hint={t(`sharing.levelDescription.${level}`)}
        options={SHARE_LEVELS.map((value) => ({ value, label: t(`sharing.levelOption.${value}`) }))}
      />
      {level === 'limited' && (
        <SectionsField
          control={control}
          name="sections"
          label={t('sharing.form.sections')}
          requiredMessage={t('sharing.form.sectionsRequired')}
        />
      )}
    </>
  );
}
