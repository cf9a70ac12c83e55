import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'सेटिंग',
  summary: 'फ़ार्म, लॉक, भाषा और थीम',
  sections: { farm: 'आपका फ़ार्म', lock: 'लॉक', display: 'भाषा और थीम' },
  organisation: { title: 'फ़ार्म की जानकारी', address: 'पता' },
  currencyChange: {
    title: 'मुद्रा बदलकर {{newCode}} करें?',
    message: 'कोई रकम बदली नहीं जाएगी। 100 {{oldCode}} की रकम 100 {{newCode}} दिखेगी।',
  },
  defaultAccount: 'मुख्य खाता',
  overtime: {
    title: 'ओवरटाइम के नियम',
    summary: '{{hours}} घंटे का दिन, {{multiplier}} गुना मज़दूरी',
    explanation: 'मज़दूर की दिहाड़ी डालते समय इनसे ओवरटाइम की दर सुझाई जाती है। पहले से सेव की गई दरें नहीं बदलतीं।',
    workingDay: 'काम का दिन',
    hours: '{{hours}} घंटे',
    multiplier: 'ओवरटाइम कितने गुना',
    multiplierHint: '2 का मतलब है कि ओवरटाइम के घंटे का पैसा आम घंटे से दोगुना है।',
    example: '{{dailyWage, shortMoney}} की दिहाड़ी पर ओवरटाइम के हर घंटे के {{rate, shortMoney}} बनेंगे।',
  },
  lockTimeout: {
    title: 'ऐप छोड़ने के बाद लॉक',
    option_one: '1 मिनट',
    option_other: '{{count}} मिनट',
  },
  pin: {
    title: 'ऐप का पिन',
    isSet: 'चालू है। बदलने के लिए दबाएँ।',
    isNotSet: 'बंद है। बनाने के लिए दबाएँ।',
    remove: 'पिन हटाएँ',
    removeHint: 'सिर्फ़ फ़ोन का लॉक इस्तेमाल करें।',
    saved: 'पिन सेव हो गया',
    removed: 'पिन हटा दिया गया',
  },
  language: 'भाषा',
  theme: { title: 'थीम', system: 'फ़ोन जैसी', light: 'हल्की', dark: 'गहरी' },
  privacy: 'आपका हिसाब इसी फ़ोन में रहता है। आप एक्सपोर्ट न करें, तो कुछ भी बाहर नहीं जाता।',
  version: 'वर्ज़न {{version}}',
};
