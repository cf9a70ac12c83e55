import type { ReconciliationErrorCode } from '@/core/common/error-codes';

export const reconciliationErrors: Record<ReconciliationErrorCode, string> = {
  dateBeforeOpening: 'यह खाता {{date, date}} से शुरू होता है। वही दिन या उसके बाद का दिन चुनें।',
  dateBeforeReconciliation: 'इस खाते का मिलान {{date, date}} तक हो चुका है। वही दिन या उसके बाद का दिन चुनें।',
  differenceChanged: 'अब फ़र्क {{amount, money}} है। पूरा करने से पहले इसे जाँच लें।',
  statementRowHasNoDate: 'इस लाइन में रकम है, पर तारीख़ नहीं है।',
  statementRowHasNoAmount: 'इस लाइन में तारीख़ है, पर रकम नहीं है।',
  statementRowHasTwoAmounts: 'इस लाइन में निकासी और जमा दोनों हैं। जाँचें कि कॉलम सही चुने गए हैं।',
  directionUnreadable: '“{{value}}” से पता नहीं चलता कि पैसा आया या गया। यहाँ Dr या Cr होना चाहिए।',
  directionUnknown:
    'इस फ़ाइल की रकमों से पता नहीं चलता कि पैसा आया या गया। Dr/Cr वाला कॉलम चुनें, या स्टेटमेंट दूसरे फ़ॉर्मैट में डाउनलोड करें।',
  balanceMismatch:
    'इस लाइन के बाद बैलेंस {{expected, money}} होना चाहिए, पर फ़ाइल में {{actual, money}} है। शायद कोई लाइन छूटी या बदली है। स्टेटमेंट फिर से डाउनलोड करें या कॉलम जाँचें।',
  statementHasNoMovements: 'इस फ़ाइल में कोई निकासी या जमा नहीं मिली।',
};
