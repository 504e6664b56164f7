import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormTextField } from '../../../components/index.js';
import { CATEGORY_IDS } from '../../../domain/categories.js';

export function DetailsStep({ editor: { form } }) {
  const { t } = useTranslation('courseEditor');

  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label={t('details.titleLabel')}
        placeholder={t('details.titlePlaceholder')}
      />
      <FormChoiceField
        form={form}
        name="categoryId"
        label={t('details.category')}
        options={CATEGORY_IDS.map((id) => ({ value: id, label: t(`common:categories.${id}`) }))}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('details.description')}
        hint={t('details.descriptionHint')}
        multiline
      />
    </>
  );
}
