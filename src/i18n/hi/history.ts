import type { history as english } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof english> = {
  title: 'लेन-देन',
  search: 'नोट, बिल नंबर या पार्टी खोजें',
  filters: 'फ़िल्टर',
  showResults: 'नतीजे दिखाएँ',
  any: 'कोई भी',
  count_one: '{{count}} लेन-देन',
  count_other: '{{count}} लेन-देन',
  totalling: 'कुल निकाला जा रहा है…',
  inflow: 'आया {{amount, money}}',
  outflow: 'गया {{amount, money}}',
  openingBalance: 'शुरुआती बैलेंस',
  status: 'स्थिति',
  statuses: { active: 'चालू', void: 'रद्द', all: 'चालू और रद्द' },
  operating: 'पैसे का प्रकार',
  operatingOnly: 'खेती की आमदनी और ख़र्च',
  otherOnly: 'अन्य पैसा',
  chips: {
    accountCount: '{{count}} खाते',
    none: '{{field}}: कोई नहीं',
    since: '{{date, date}} से',
    until: '{{date, date}} तक',
    farmInputs: 'खेती का सामान',
    noQuantity: 'बिना मात्रा',
    unit: 'इकाई: {{unit}}',
    withoutAdjustments: 'मिलान का अंतर छोड़कर',
    withoutInvestments: 'निवेश छोड़कर',
    withoutPayroll: 'पगार और पेशगी छोड़कर',
    linked: 'जुड़े हुए लेन-देन',
  },
};
