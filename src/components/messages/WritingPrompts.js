import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';

const PROMPTS = ['memory', 'thanks', 'pride', 'hope'];

/** Offers opening words while the letter is blank. */
export function WritingPrompts({ form }) {
  const { t } = useTranslation();
  const isBlank = useWatch({ control: form.control, name: 'body', compute: (body) => !body });
  if (!isBlank) return null;

  function insertOpening(prompt) {
    const opening = t(`messages.prompts.${prompt}.opening`);
    form.setValue('body', opening, { shouldDirty: true, shouldValidate: true });
    form.setFocus('body');
  }

  return (
    <Field label={t('messages.prompts.heading')}>
      <ChipGroup>
        {PROMPTS.map((prompt) => (
          <Chip
            key={prompt}
            label={t(`messages.prompts.${prompt}.label`)}
            onPress={() => insertOpening(prompt)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
