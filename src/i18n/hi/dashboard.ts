import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof english> = {
  totalBalance: 'कुल बैलेंस',
  archivedBalance: 'आर्काइव खातों में {{amount, money}}',
  archivedAccounts: 'आर्काइव खाते',
  monthIncome: '{{date, monthName}} की आमदनी',
  monthExpense: '{{date, monthName}} का ख़र्च',
  accounts: 'खाते',
  duplicates_one: '{{count}} लेन-देन शायद दोहरा है',
  duplicates_other: '{{count}} लेन-देन शायद दोहरे हैं',
  review: 'जाँचें',
  topExpenses: '{{date, monthName}} के बड़े ख़र्च',
  noExpenses: 'इस महीने कोई ख़र्च दर्ज नहीं हुआ।',
  chartTitle: 'आमदनी और ख़र्च',
  otherMoney: 'अन्य आया और गया पैसा',
  otherIncome: 'अन्य आया पैसा',
  otherIncomeHint: 'कर्ज़, पूँजी, संपत्ति की बिक्री',
  otherExpense: 'अन्य गया पैसा',
  otherExpenseHint: 'कर्ज़ की किस्त, घर ख़र्च',
  investment: 'निवेश',
  investmentHint: 'मशीन, ज़मीन का काम',
  empty: {
    title: 'अभी कोई लेन-देन नहीं',
    message: 'कोई बिक्री या ख़रीद दर्ज करें और देखें कि पैसा कहाँ जाता है।',
    action: 'पहला लेन-देन जोड़ें',
  },
};
