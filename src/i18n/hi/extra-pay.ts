import type { extraPay as english } from '../en/extra-pay';
import type { Translation } from '../translation';

export const extraPay: Translation<typeof english> = {
  title: 'अतिरिक्त मज़दूरी',
  add: 'अतिरिक्त मज़दूरी जोड़ें',
  newTitle: 'नई अतिरिक्त मज़दूरी',
  kind: 'प्रकार',
  kinds: {
    piecework: 'ठेके का काम',
    bonus: 'बोनस',
    correction: 'भूल सुधार',
  },
  reasonExamples: {
    piecework: 'जैसे मिर्च की तुड़ाई',
    bonus: 'जैसे दिवाली',
    correction: 'जैसे पिछले हफ़्ते का छूटा दिन',
  },
  quantity: 'मात्रा',
  unit: 'इकाई',
  unitExample: 'जैसे किलो',
  unitRate: 'एक इकाई का भाव',
  amount: 'रकम',
  reason: 'किस लिए',
  dateHint: 'यह इस तारीख़ वाली पगार के साथ मिलेगी।',
  total: '{{month, monthName}} का कुल',
  saved: 'अतिरिक्त मज़दूरी सेव हो गई',
  void: 'इसे रद्द करें',
  voided: 'अतिरिक्त मज़दूरी रद्द हो गई',
  voidTitle: 'यह अतिरिक्त मज़दूरी रद्द करें?',
  voidMessage: '{{amount, money}} पगार में नहीं जुड़ेंगे। इसे बाद में बहाल कर सकते हैं।',
  voidNotice: 'यह रद्द है, इसलिए पगार में नहीं जुड़ती।',
  restored: 'अतिरिक्त मज़दूरी बहाल हो गई',
  emptyTitle: '{{month, monthName}} में कोई अतिरिक्त मज़दूरी नहीं',
  emptyMessage: 'ठेके का काम, बोनस या पहले कम मिला पैसा मज़दूर की अगली पगार में जुड़ता है।',
};
