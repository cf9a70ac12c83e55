import type { PayrollErrorCode } from '@/core/common/error-codes';

export const payrollErrors: Record<PayrollErrorCode, string> = {
  recordVoid: 'यह रिकॉर्ड रद्द है। पहले इसे बहाल करें।',
  fixedByLabour: 'यह मज़दूरी के रिकॉर्ड से आता है और बदला नहीं जा सकता।',
  fixedByRecovery: 'यह नहीं बदल सकता, क्योंकि पेशगी का कुछ हिस्सा वसूल हो चुका है।',
  amountBelowRecovered: 'रकम वसूल हो चुके {{amount, shortMoney}} से कम नहीं हो सकती।',
  advanceRecovered:
    'इस पेशगी के {{amount, shortMoney}} वसूल हो चुके हैं, इसलिए यह रद्द नहीं हो सकती। सुधारने के लिए पेशगी खोलें।',
  advanceCancelled: 'यह पेशगी कैंसल हो चुकी है और बदली नहीं जा सकती।',
  refundFixed: 'यह कैंसल पेशगी की काटी गई रकम की वापसी है, इसलिए बदली नहीं जा सकती।',
  noPaidRecovery: 'चुकाई गई किसी पगार में यह पेशगी नहीं कटी है। जिस पगार में कटी हो उसे फिर खोलें, फिर पेशगी रद्द करें।',
  advanceSettled: 'पहले इस पेशगी की वापसी और माफ़ी रद्द करें।',
  exceedsOutstanding:
    '{{date, shortDate}} तक दी गई पेशगी में से {{amount, shortMoney}} बाकी हैं। रकम इससे ज़्यादा नहीं हो सकती।',
  periodReversed: 'आख़िरी दिन पहले दिन से पहले नहीं हो सकता।',
  periodTooLong: 'अवधि ज़्यादा से ज़्यादा {{maximum}} दिन की हो सकती है।',
  periodOverlaps: '{{start, shortDate}} से {{end, date}} तक की पगार पहले से बनी है।',
  periodNotOver: 'यह अवधि अभी पूरी नहीं हुई। इसे आख़िरी दिन या उससे एक दिन पहले पक्का करें।',
  runEmpty: 'इस अवधि में किसी की हाज़िरी या अतिरिक्त मज़दूरी नहीं है।',
  wageMissing: 'पहले {{name}} की दिहाड़ी तय करें।',
  runNotDraft: 'यह पगार पहले ही पक्की हो चुकी है।',
  runNotFinalised: 'भुगतान से पहले इस पगार को पक्का करें।',
  runNotPaid: 'इस पगार का भुगतान अभी नहीं हुआ है।',
  runPaid: 'चुकाई गई पगार फिर नहीं खुल सकती। आप कोई भुगतान रद्द करके दोबारा दे सकते हैं।',
  laterRunFinalised: 'इसके बाद दूसरी पगार पक्की हो चुकी है, इसलिए यह फिर नहीं खुल सकती।',
  paidBeforePeriod: 'भुगतान की तारीख़ अवधि की शुरुआत ({{date, date}}) से पहले नहीं हो सकती।',
  linePaidAgain: 'यह मज़दूरी दोबारा दी जा चुकी है। इसे बहाल करने से पहले नया भुगतान रद्द करें।',
};
