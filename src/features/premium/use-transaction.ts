import { useState } from 'react';

import { translate } from '@/locales/translate';
import type { ColorToken } from '@/theme/colors';

import type { TransactionKind, TransactionOutcome } from './entitlement-store';
import { usePremiumContext } from './premium-context';

interface OutcomeMessage {
  text: string;
  color: ColorToken;
}

interface Transaction {
  pendingKind: TransactionKind | undefined;
  /** The result of the last transaction. A cancellation has none. */
  message: OutcomeMessage | undefined;
  startTransaction: (kind: TransactionKind) => Promise<void>;
}

const OUTCOME_COLORS: Partial<Record<TransactionOutcome, ColorToken>> = {
  granted: 'successText',
  notFound: 'textSecondary',
  pending: 'textSecondary',
};

function describeOutcome(outcome: TransactionOutcome): OutcomeMessage | undefined {
  if (outcome === 'cancelled') return undefined;
  return {
    text: translate(`premium.outcomes.${outcome}`),
    color: OUTCOME_COLORS[outcome] ?? 'errorText',
  };
}

/** The state of a purchase or a restore, for the control that starts it. */
export function useTransaction(): Transaction {
  const { store } = usePremiumContext();
  const [pendingKind, setPendingKind] = useState<TransactionKind>();
  const [message, setMessage] = useState<OutcomeMessage>();

  const startTransaction = async (kind: TransactionKind): Promise<void> => {
    setPendingKind(kind);
    setMessage(undefined);
    setMessage(describeOutcome(await store.runTransaction(kind)));
    setPendingKind(undefined);
  };

  return { pendingKind, message, startTransaction };
}
