export interface DeviceAdapter {
  /** Shown in the list of signed-in devices. */
  name: string;
  appVersion: string;
  /** Each of these rejects when no app on the phone can do it. */
  openDirections(address: string): Promise<void>;
  callPhone(phoneNumber: string): Promise<void>;
  openSettings(): Promise<void>;
}
