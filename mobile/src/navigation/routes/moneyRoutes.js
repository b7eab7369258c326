import TaxCheckupScreen from "../../screens/home/TaxCheckupScreen";
import AccountScreen from "../../screens/money/AccountScreen";
import AccountsScreen from "../../screens/money/AccountsScreen";
import BankLinkScreen from "../../screens/money/BankLinkScreen";
import ConnectBankScreen from "../../screens/money/ConnectBankScreen";
import CustomRateScreen from "../../screens/money/CustomRateScreen";
import ManualAccountScreen from "../../screens/money/ManualAccountScreen";
import NetWorthScreen from "../../screens/money/NetWorthScreen";
import PropertyScreen from "../../screens/money/PropertyScreen";
import TransactionsScreen from "../../screens/money/TransactionsScreen";
import ShareFormScreen from "../../screens/sharing/ShareFormScreen";
import SharingScreen from "../../screens/sharing/SharingScreen";

// Editing has its own route names, because only adding needs a plan.
export const MONEY_ROUTES = {
  Account: AccountScreen,
  Accounts: AccountsScreen,
  BankLink: BankLinkScreen,
  ConnectBank: ConnectBankScreen,
  CustomRate: CustomRateScreen,
  EditAccount: ManualAccountScreen,
  EditProperty: PropertyScreen,
  ManualAccount: ManualAccountScreen,
  NetWorth: NetWorthScreen,
  Property: PropertyScreen,
  ShareForm: ShareFormScreen,
  Sharing: SharingScreen,
  TaxCheckup: TaxCheckupScreen,
  Transactions: TransactionsScreen,
};
