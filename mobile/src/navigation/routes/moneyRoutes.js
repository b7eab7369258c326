import TaxCheckupScreen from "../../screens/home/TaxCheckupScreen";
import AccountsScreen from "../../screens/money/AccountsScreen";
import BankLinkScreen from "../../screens/money/BankLinkScreen";
import ConnectBankScreen from "../../screens/money/ConnectBankScreen";
import CustomRateScreen from "../../screens/money/CustomRateScreen";
import ManualAccountScreen from "../../screens/money/ManualAccountScreen";

export const MONEY_ROUTES = {
  Accounts: AccountsScreen,
  BankLink: BankLinkScreen,
  ConnectBank: ConnectBankScreen,
  CustomRate: CustomRateScreen,
  ManualAccount: ManualAccountScreen,
  TaxCheckup: TaxCheckupScreen,
};
