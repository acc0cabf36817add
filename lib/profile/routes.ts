export type ProfileRoutes = {
  OwnContactDetails: undefined;
  ChangePassword: undefined;
  ChangePasscode: undefined;
  Devices: undefined;
  DataDeletion: undefined;
};
