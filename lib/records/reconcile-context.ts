import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Reconciler, ReconcileStatus } from './reconcile';

export const ReconcilerContext = createContext<Reconciler | null>(null);

export function useReconciler(): Reconciler {
  const reconciler = useContext(ReconcilerContext);
  if (!reconciler) throw new Error('useReconciler was called outside ReconcileProvider');
  return reconciler;
}

export function useReconcileStatus<T>(selector: (status: ReconcileStatus) => T): T {
  return useStore(useReconciler().statusStore, selector);
}
