import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { ContentHiddenContext } from './content-hidden';

const VISIBLE_STYLE = { flex: 1 };
// `display: 'none'` would destroy the native views, and with them scroll positions and open modals.
const HIDDEN_STYLE = { flex: 1, opacity: 0, pointerEvents: 'none' } as const;

/** While the content is hidden, `children` stay mounted but cannot be seen, touched or read by a screen reader. */
export function Concealable({ children }: { children: ReactNode }): ReactNode {
  const isHidden = use(ContentHiddenContext);
  return (
    <View collapsable={false} aria-hidden={isHidden} style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}>
      {children}
    </View>
  );
}
