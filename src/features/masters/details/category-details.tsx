import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/ui/badge';
import { ListCard } from '@/ui/card';
import { FieldsCard } from '@/ui/fields-card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { pushScreen } from '@/ui/navigation';
import { SectionHeader } from '@/ui/section-header';

import { useMasterLabel, useMasters } from '../master-queries';
import { getMasterDetailHref, getMasterEditorHref } from '../master-routes';
import { type DetailsProps, HistoryRow } from './detail-parts';

export function CategoryDetails({ record }: DetailsProps<'categories'>): ReactNode {
  const { t } = useTranslation();
  const subcategories = useMasters('subcategories').data?.filter(
    ({ categoryId }) => categoryId === record.id,
  );
  const formatFlag = (isSet: boolean): string => t(isSet ? 'common.yes' : 'common.no');
  return (
    <>
      <FieldsCard
        fields={[
          [t('masters.fields.appliesTo'), t(`masters.categoryTypes.${record.appliesTo}`)],
          [t('masters.fields.isOperating'), formatFlag(record.isOperating)],
          [t('masters.fields.isFarmInput'), record.appliesTo !== 'income' && formatFlag(record.isFarmInput)],
        ]}
      />
      <ListCard>
        <HistoryRow name={record.name} filter={{ categoryId: record.id }} />
      </ListCard>
      <SectionHeader title={t('masters.tables.subcategories.plural')} />
      <ListCard>
        {subcategories?.map(({ id, name, isArchived }) => (
          <ListRow
            key={id}
            title={name}
            trailing={isArchived && <Badge label={t('common.archived')} />}
            hasChevron
            onPress={() => pushScreen(getMasterDetailHref('subcategories', id))}
          />
        ))}
        <ListRow
          title={t('masters.tables.subcategories.add')}
          titleColor="link"
          leading={<Icon icon={Plus} color="link" />}
          onPress={() => router.navigate(getMasterEditorHref('subcategories', { categoryId: record.id }))}
        />
      </ListCard>
    </>
  );
}

export function SubcategoryDetails({ record }: DetailsProps<'subcategories'>): ReactNode {
  const { t } = useTranslation();
  const categoryName = useMasterLabel('categories', record.categoryId);
  return (
    <>
      <FieldsCard fields={[[t('masters.tables.categories.singular'), categoryName]]} />
      <ListCard>
        <HistoryRow name={record.name} filter={{ categoryId: record.categoryId, subcategoryId: record.id }} />
      </ListCard>
    </>
  );
}
