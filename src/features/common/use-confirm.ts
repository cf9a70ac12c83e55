import { useTranslation } from 'react-i18next';

import type { ConfirmationRequest } from '@/core/common/devices/confirm';
import { useServices } from '@/services/services-context';

export type ConfirmOptions = Omit<ConfirmationRequest, 'cancelLabel'> & { cancelLabel?: string };

/** The native confirmation dialog, with "Cancel" as the default `cancelLabel`. */
export function useConfirm(): (request: ConfirmOptions) => Promise<boolean> {
  const { confirm } = useServices();
  const { t } = useTranslation();
  return (request) => confirm({ cancelLabel: t('common.cancel'), ...request });
}
