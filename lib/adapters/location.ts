export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** By the phone's own clock. */
  timestamp: number;
  isMocked: boolean;
}

export interface LocationAdapter {
  /** Shows the system's permission dialog on first use. */
  requestPermission(): Promise<boolean>;
  /** Has no timeout. Rejects when location services are off. */
  getCurrentFix(): Promise<LocationFix>;
}
