import type { RecordStorage } from '@/services/storage/record-storage';
import { SINGLETON_ID } from '@/services/storage/record-type';
import { PURCHASE_OUTBOX_RECORD } from '@/services/storage/records/entitlement';

import type { StoreTransaction } from './billing';

/** StoreKit may sign one transaction more than once, so its `purchaseToken` is not a key. */
function getKey({ transactionId, purchaseToken }: StoreTransaction): string {
  return transactionId ?? purchaseToken;
}

/** The transactions that the server has not recorded yet, kept across launches. */
export class PurchaseOutbox {
  private readonly transactions = new Map<string, StoreTransaction>();

  constructor(
    private readonly records: RecordStorage,
    private readonly onSizeChange: (size: number) => void,
  ) {}

  async loadTransactions(): Promise<void> {
    const { value = [] } = await this.records.readRecord(PURCHASE_OUTBOX_RECORD, SINGLETON_ID);
    value.forEach((transaction) => this.transactions.set(getKey(transaction), transaction));
    this.onSizeChange(this.transactions.size);
  }

  listTransactions(): StoreTransaction[] {
    return [...this.transactions.values()];
  }

  hasTransaction(transaction: StoreTransaction): boolean {
    return this.transactions.has(getKey(transaction));
  }

  async addTransaction(transaction: StoreTransaction): Promise<void> {
    this.transactions.set(getKey(transaction), transaction);
    await this.saveTransactions();
  }

  async removeTransaction(transaction: StoreTransaction): Promise<void> {
    if (this.transactions.delete(getKey(transaction))) await this.saveTransactions();
  }

  private async saveTransactions(): Promise<void> {
    this.onSizeChange(this.transactions.size);
    // On a full device the outbox works from memory, and the store redelivers after a restart.
    await this.records
      .writeRecord(PURCHASE_OUTBOX_RECORD, SINGLETON_ID, this.listTransactions())
      .catch(() => undefined);
  }
}
