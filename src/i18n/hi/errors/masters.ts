import type { MasterErrorCode } from '@/core/common/error-codes';

export const masterErrors: Record<MasterErrorCode, string> = {
  valueTaken: 'यह पहले से मौजूद है। कुछ और लिखें, या आर्काइव में देखें।',
  masterInUse: 'यह आपके रिकॉर्ड में इस्तेमाल हुआ है, इसलिए मिटाया नहीं जा सकता। इसे आर्काइव करें।',
  masterArchived: '“{{name}}” आर्काइव में है। कोई और चुनें, या पहले इसे आर्काइव से निकालें।',
  systemCategory: 'ऐप को इस श्रेणी की ज़रूरत है, इसलिए यह बदलाव नहीं हो सकता।',
  categoryTypeFixed: 'श्रेणी इस्तेमाल होने के बाद उसका प्रकार नहीं बदल सकता।',
  lastAccount: 'कम से कम एक खाता चालू रखें।',
  roleRequired: 'कम से कम एक भूमिका चुनें।',
  disposalBeforePurchase: 'यह ख़रीद की तारीख़ से पहले नहीं हो सकती।',
};
