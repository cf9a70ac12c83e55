import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, type ReactNode, use, useEffect, useId, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { type Action, Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme/create-styles';

const SHORT_DURATION_MILLISECONDS = 3_000;
const LONG_DURATION_MILLISECONDS = 7_000;

export type Toast = { message: string; tone?: 'success' | 'error'; action?: Action };

type ToastControls = {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Returns the function that unregisters `outletId`. */
  registerOutlet: (outletId: string) => () => void;
};

const ToastControlsContext = createContext<ToastControls | null>(null);
const ToastStateContext = createContext<{ toast?: Toast; outletId?: string }>({});

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const [controls] = useState<ToastControls>({
    showToast: setToast,
    hideToast: () => setToast(undefined),
    registerOutlet: (outletId) => {
      setOutletIds((ids) => [...ids, outletId]);
      return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
    },
  });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMilliseconds =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS;
    const timeoutId = setTimeout(() => setToast(undefined), durationMilliseconds);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const state = useMemo(() => ({ toast, outletId: outletIds.at(-1) }), [toast, outletIds]);
  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) throw new Error('useToast requires an ancestor ToastProvider');
  return controls;
}

/**
 * Renders the toast if this is the most recently mounted outlet. The focused Screen and each open Sheet have
 * one, because a native modal would cover a toast rendered at the root.
 */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const id = useId();
  const { registerOutlet, hideToast } = useToast();
  const { toast, outletId } = use(ToastStateContext);
  useEffect(() => registerOutlet(id), [registerOutlet, id]);
  if (!toast || outletId !== id) return null;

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
