import type { firstRun as english } from '../en/first-run';
import type { Translation } from '../translation';

export const firstRun: Translation<typeof english> = {
  progress: '{{total}} में से {{number}}',
  finish: 'सेटअप पूरा करें',
  welcome: {
    title: 'आपके फ़ार्म का हिसाब, आपकी जेब में',
    language: 'भाषा',
    start: 'शुरू करें',
    books: {
      title: 'जानें पैसा कहाँ जाता है',
      message: 'आमदनी, ख़र्च और बैलेंस',
    },
    labour: {
      title: 'मज़दूरों का सही हिसाब',
      message: 'हाज़िरी, पेशगी और मज़दूरी',
    },
    privacy: {
      title: 'बिना इंटरनेट चलता है',
      message: 'आपके रिकॉर्ड इसी फ़ोन में रहते हैं',
    },
  },
  farm: {
    title: 'आपका फ़ार्म',
    message: 'यह नाम रिपोर्ट और पगार शीट पर छपेगा।',
    name: 'फ़ार्म का नाम',
  },
  categories: {
    title: 'श्रेणियाँ चुनें',
    message: 'जो आपके काम की हों, उन्हें रखें। बाद में भी जोड़ या बदल सकते हैं।',
    useList: 'तैयार सूची लें',
    selectedCount_one: '{{count}} श्रेणी चुनी गई',
    selectedCount_other: '{{count}} श्रेणियाँ चुनी गईं',
  },
  accounts: {
    title: 'आपका पैसा कहाँ रहता है?',
    message: 'हर खाता जोड़ें और लिखें कि उसमें अभी कितना है।',
    add: '{{name}} जोड़ें',
    addAnother: 'एक और जोड़ें',
    suggestions: {
      cash: {
        name: 'नकद',
        description: 'हाथ में या गल्ले में',
      },
      bank: {
        name: 'बैंक खाता',
        description: 'बचत या चालू खाता',
      },
      wallet: {
        name: 'वॉलेट',
        description: 'पेमेंट ऐप में रखा पैसा',
      },
      card: {
        name: 'क्रेडिट कार्ड',
        description: 'या किसान क्रेडिट कार्ड',
      },
    },
  },
  starterCategories: {
    seeds: 'बीज',
    compost: 'खाद',
    pestControl: 'कीड़ों की दवा',
    feed: 'चारा-दाना',
    fuel: 'डीज़ल-पेट्रोल',
    electricity: 'बिजली',
    repairs: 'मरम्मत',
    machineHire: 'मशीन का किराया',
    transport: 'ढुलाई',
    packing: 'पैकिंग',
    certification: 'जैविक सर्टिफ़िकेट',
    interest: 'ब्याज',
    loanRepaid: 'कर्ज़ चुकाया',
    drawings: 'मालिक ने निकाले',
    vegetableSales: 'सब्ज़ी की बिक्री',
    grainSales: 'अनाज की बिक्री',
    fruitSales: 'फल की बिक्री',
    milkSales: 'दूध की बिक्री',
    subsidy: 'सब्सिडी',
    loanReceived: 'कर्ज़ लिया',
    capital: 'मालिक की पूँजी',
    equipment: 'मशीन और औज़ार',
    irrigation: 'सिंचाई',
    buildings: 'ज़मीन और शेड',
  },
  systemCategories: {
    wages: 'मज़दूरी',
    labourAdvance: 'मज़दूर को पेशगी',
    advanceRepaid: 'पेशगी वापसी',
    uncategorisedIncome: 'बिना श्रेणी',
    uncategorisedExpense: 'बिना श्रेणी',
    adjustmentIncome: 'मिलान का अंतर',
    adjustmentExpense: 'मिलान का अंतर',
  },
};
