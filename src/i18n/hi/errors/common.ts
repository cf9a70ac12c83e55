import type { CommonErrorCode } from '@/core/common/error-codes';

export const commonErrors: Record<CommonErrorCode, string> = {
  saveFailed: 'सेव नहीं हो पाया; कुछ नहीं बदला।',
  fileReadFailed: 'फ़ाइल नहीं खुल पाई। उसे इस फ़ोन में सेव करें, खाली जगह देख लें और फिर से चुनें।',
  fileWriteFailed: 'फ़ाइल नहीं बन पाई। फ़ोन में कुछ जगह खाली करें और फिर कोशिश करें।',
  fileShareFailed: 'भेजने के विकल्प नहीं खुल पाए। फिर कोशिश करें।',
  totalTooLarge: 'कुल रकम इतनी बड़ी है कि सही-सही नहीं दिखाई जा सकती। छोटी अवधि चुनें, या ग़लत भरी हुई रकम ठीक करें।',
  notFound: 'यह रिकॉर्ड अब मौजूद नहीं है।',
  required: 'यह भरना ज़रूरी है।',
  invalidValue: 'यह सही नहीं है।',
  textTooLong: 'ज़्यादा से ज़्यादा {{maxLength}} अक्षर लिखें।',
  invalidNumber: 'संख्या लिखें, जैसे 1200 या 45.50',
  tooManyDecimals: 'दशमलव के बाद ज़्यादा से ज़्यादा {{decimals}} अंक लिखें।',
  numberOutOfRange: '{{minimum}} से {{maximum}} के बीच की संख्या लिखें।',
  amountNotPositive: 'शून्य से ज़्यादा रकम लिखें।',
  amountNegative: 'रकम शून्य से कम नहीं हो सकती।',
  amountTooLarge: 'रकम {{amount, shortMoney}} से ज़्यादा नहीं हो सकती।',
  invalidDate: 'यह तारीख़ सही नहीं है।',
  dateInFuture: 'तारीख़ आने वाले कल के बाद की नहीं हो सकती।',
};
