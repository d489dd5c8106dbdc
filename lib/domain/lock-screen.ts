export interface LockScreenState {
  shipName: string;
  balance: number;
}
