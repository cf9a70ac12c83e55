import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { Banner } from '@/ui/banner';

export function VoidBanner({ message }: { message: string }): ReactNode {
  return <Banner tone="error" icon={Ban} message={message} />;
}
