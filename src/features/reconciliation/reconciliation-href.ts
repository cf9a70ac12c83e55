import type { Href } from 'expo-router';

export function getReconcileHref(accountId: string): Href {
  return { pathname: '/reconcile/account', params: { accountId } };
}

/** Without `accountId`, the screen asks for the account. */
export function getStatementHref(accountId?: string): Href {
  return { pathname: '/reconcile/statement', params: accountId ? { accountId } : {} };
}
