import type { ReactNode } from 'react';

import { useOrganisation } from '@/features/settings/use-organisation';
import { Screen } from '@/ui/screen';

export function DashboardScreen(): ReactNode {
  return <Screen variant="tab" title={useOrganisation().name} />;
}
