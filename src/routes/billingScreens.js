import ExportsScreen from '~screens/exports/ExportsScreen';
import InvoiceScreen from '~screens/invoices/InvoiceScreen';
import InvoicesScreen from '~screens/invoices/InvoicesScreen';
import AcceptQuoteScreen from '~screens/quotes/AcceptQuoteScreen';
import QuoteScreen from '~screens/quotes/QuoteScreen';
import QuotesScreen from '~screens/quotes/QuotesScreen';
import StatementScreen from '~screens/statement/StatementScreen';

export const billingScreens = {
  Quotes: QuotesScreen,
  Quote: QuoteScreen,
  Invoices: InvoicesScreen,
  Invoice: InvoiceScreen,
  Statement: StatementScreen,
  Exports: ExportsScreen,
};

export const billingRootScreens = {
  AcceptQuote: AcceptQuoteScreen,
};
