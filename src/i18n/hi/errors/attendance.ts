import type { AttendanceErrorCode } from '@/core/common/error-codes';

export const attendanceErrors: Record<AttendanceErrorCode, string> = {
  notWorker: 'यह व्यक्ति मज़दूर नहीं है। पहले इन्हें मज़दूर की भूमिका दें।',
  dateFinalised:
    '{{start, shortDate}} से {{end, shortDate}} तक की पगार पक्की हो चुकी है, इसलिए इन तारीख़ों में कुछ नहीं बदल सकता।',
  overtimeWithoutWork: 'ओवरटाइम के लिए हाज़िर या आधा दिन होना ज़रूरी है।',
  wageRateDateTaken: 'इस तारीख़ से एक दिहाड़ी पहले से लागू है। उसे बदलें, या दूसरी तारीख़ चुनें।',
  repricesFinalisedPay: 'इससे {{date, date}} तक की पक्की पगार बदल जाएगी। नई दिहाड़ी उस तारीख़ के बाद से लगाएँ।',
};
