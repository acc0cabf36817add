export interface AccountName {
  orgCode: string;
  username: string;
}

export type SignedOutRoutes = {
  SignIn: undefined;
  RequestCode: AccountName;
  SetPassword: AccountName & { isCodeRequested: boolean };
};
