export type ProfileRoutes = {
  Disclaimer: undefined;
};
