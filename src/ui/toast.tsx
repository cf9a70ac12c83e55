import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, type ReactNode, use, useEffect, useId, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { type Action, Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme/create-styles';

const SHORT_DURATION_MILLISECONDS = 3_000;
const LONG_DURATION_MILLISECONDS = 7_000;

export type Toast = { message: string; tone?: 'success' | 'error'; action?: Action };

type ToastStore = {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  getToast: () => Toast | undefined;
  /** Returns the function that unregisters `outletId`. */
  registerOutlet: (outletId: string) => () => void;
  getTopOutletId: () => string | undefined;
  subscribe: (listener: () => void) => () => void;
};

/** Not context state, which would render every user of `useToast` again for each toast. */
function createToastStore(): ToastStore {
  let state: { toast?: Toast; outletIds: string[] } = { outletIds: [] };
  const listeners = new Set<() => void>();

  function updateState(changes: Partial<typeof state>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  return {
    showToast: (toast) => updateState({ toast }),
    hideToast: () => updateState({ toast: undefined }),
    getToast: () => state.toast,
    registerOutlet: (outletId) => {
      updateState({ outletIds: [...state.outletIds, outletId] });
      return () => updateState({ outletIds: state.outletIds.filter((id) => id !== outletId) });
    },
    getTopOutletId: () => state.outletIds.at(-1),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const ToastStoreContext = createContext<ToastStore | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createToastStore);
  const toast = useSyncExternalStore(store.subscribe, store.getToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMilliseconds =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS;
    const timeoutId = setTimeout(store.hideToast, durationMilliseconds);
    return () => clearTimeout(timeoutId);
  }, [store, toast]);

  return <ToastStoreContext value={store}>{children}</ToastStoreContext>;
}

export function useToast(): ToastStore {
  const store = use(ToastStoreContext);
  if (!store) throw new Error('useToast requires an ancestor ToastProvider');
  return store;
}

/**
 * Renders the toast if this is the most recently mounted outlet. The focused Screen and each open Sheet have
 * one, because a native modal would cover a toast rendered at the root.
 */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const id = useId();
  const { getToast, getTopOutletId, hideToast, registerOutlet, subscribe } = useToast();
  const toast = useSyncExternalStore(subscribe, () => (getTopOutletId() === id ? getToast() : undefined));
  useEffect(() => registerOutlet(id), [registerOutlet, id]);
  if (!toast) return null;

  const { message, tone, action } = toast;
  const isError = tone === 'error';
  return (
    <View style={[styles.toast, !action && styles.passThrough]}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'onHeaderWarning' : 'accent'} />
      <Text variant="label" weight={500} color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="accentText"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: '0 4px 16px #00000033',
  },
  passThrough: { pointerEvents: 'none', paddingRight: spacing.card },
  message: { flex: 1, paddingVertical: spacing.card },
}));
