import type { ConfirmationRequest } from '@/core/common/devices/confirm';

import { createElement, showDialog } from './dialog';

export function showConfirmationDialog(request: ConfirmationRequest): Promise<boolean> {
  const content = createElement('p', { textContent: request.message ?? '' });
  return showDialog({ ...request, role: 'alertdialog', content });
}
