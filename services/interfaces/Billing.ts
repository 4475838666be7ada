export interface Product {
  title: string;
  /** As the store writes it, with its currency. */
  price: string;
}

export type Purchase = { result: 'purchased'; purchaseToken: string } | { result: 'cancelled' | 'failed' };

export type TestStoreMode = 'approve' | 'cancel' | 'fail' | 'unreachable';

/** Every call rejects when the store cannot be reached. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<Purchase>;
  restore(): Promise<{ purchaseToken: string } | null>;
  /** Only a test store has this. */
  readonly testControls?: { mode(): TestStoreMode; setMode(mode: TestStoreMode): void };
}
