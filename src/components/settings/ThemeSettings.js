import { useTranslation } from 'react-i18next';
import { usePreference, useSetPreference } from '../../hooks/use-preferences';
import { CheckRow } from '../common/CheckRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

const THEMES = ['system', 'light', 'dark'];

export function ThemeSettings() {
  const { t } = useTranslation();
  const selectedTheme = usePreference('theme');
  const setPreference = useSetPreference();
  return (
    <>
      <SectionHeading title={t('settings.groups.appearance')} />
      <RowGroup role="radiogroup">
        {THEMES.map((theme) => (
          <CheckRow
            key={theme}
            role="radio"
            label={t(`settings.theme.${theme}`)}
            isChecked={theme === selectedTheme}
            onChange={() => setPreference('theme', theme)}
          />
        ))}
      </RowGroup>
    </>
  );
}
