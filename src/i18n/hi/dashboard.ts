import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof english> = {
  manage: 'प्रबंधन',
  totalBalance: 'कुल बैलेंस',
  archivedBalance: 'आर्काइव खातों में {{amount, money}}',
  archivedAccounts: 'आर्काइव खाते',
  monthIncome: '{{date, monthName}} की आमदनी',
  monthExpense: '{{date, monthName}} का ख़र्च',
  accounts: 'खाते',
  duplicates_one: '{{count}} एंट्री शायद दोहरी है',
  duplicates_other: '{{count}} एंट्री शायद दोहरी हैं',
  review: 'जाँचें',
  topExpenses: '{{date, monthName}} के बड़े ख़र्च',
  noExpenses: 'इस महीने कोई ख़र्च दर्ज नहीं हुआ।',
  chartTitle: 'आमदनी और ख़र्च',
  otherMoney: 'बाकी आया और गया पैसा',
  otherIncome: 'बाकी आया पैसा',
  otherIncomeHint: 'कर्ज़, पूँजी, संपत्ति की बिक्री',
  otherExpense: 'बाकी गया पैसा',
  otherExpenseHint: 'कर्ज़ की किस्त, घर ख़र्च',
  investment: 'निवेश',
  investmentHint: 'मशीन, ज़मीन का काम',
  empty: {
    title: 'अभी कोई एंट्री नहीं',
    message: 'कोई बिक्री या ख़रीद दर्ज करें और देखें कि पैसा कहाँ जाता है।',
    action: 'पहली एंट्री जोड़ें',
  },
};
