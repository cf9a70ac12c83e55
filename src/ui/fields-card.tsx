import type { ReactNode } from 'react';

import { ListCard } from './card';
import { KeyValueRow } from './key-value-row';

/** Lists the fields that have a value. */
export function FieldsCard({ fields }: { fields: [label: string, value: ReactNode][] }): ReactNode {
  const filledFields = fields.filter(([, value]) => value);
  if (filledFields.length === 0) return null;
  return (
    <ListCard>
      {filledFields.map(([label, value]) => (
        <KeyValueRow key={label} label={label} value={value} />
      ))}
    </ListCard>
  );
}
