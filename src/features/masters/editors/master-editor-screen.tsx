import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requireMaster } from '@/core/masters/master-records';
import type { MasterTable } from '@/db/tables/masters';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';

import { useMasterParams } from '../master-routes';
import { AccountEditor } from './account-editor';
import { AssetEditor } from './asset-editor';
import { CategoryEditor } from './category-editor';
import { CostCentreEditor } from './cost-centre-editor';
import type { EditorProps } from './editor-props';
import { PersonEditor } from './person-editor';
import { SubcategoryEditor } from './subcategory-editor';
import { ZoneEditor } from './zone-editor';

const EDITORS: { [Table in MasterTable]: ComponentType<EditorProps<Table>> } = {
  accounts: AccountEditor,
  categories: CategoryEditor,
  subcategories: SubcategoryEditor,
  people: PersonEditor,
  zones: ZoneEditor,
  costCentres: CostCentreEditor,
  assets: AssetEditor,
};

export function MasterEditorScreen(): ReactNode {
  const { table, id, name } = useMasterParams();
  return <MasterEditor table={table} id={id} name={name} />;
}

function MasterEditor<Table extends MasterTable>({
  table,
  id,
  name = '',
}: {
  table: Table;
  id?: string;
  name?: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = useCoreQuery(
    ['masterEditor', table, id],
    (context) => requireMaster(context, table, id ?? ''),
    {
      isEnabled: id !== undefined,
    },
  );
  const Editor: ComponentType<EditorProps<Table>> = EDITORS[table];
  const title = t(`masters.tables.${table as MasterTable}.${id ? 'editTitle' : 'newTitle'}`);

  if (id === undefined || query.data)
    return <Editor title={title} record={query.data} initialName={query.data?.name ?? name} />;
  return <FallbackScreen query={query} variant="modal" title={title} />;
}
