import type { statement as english } from '../en/statement';
import type { Translation } from '../translation';

export const statement: Translation<typeof english> = {
  title: 'स्टेटमेंट इंपोर्ट करें',
  guide: {
    message:
      'नेट बैंकिंग से स्टेटमेंट CSV या टेक्स्ट में डाउनलोड करें। जो लाइनें दर्ज हैं उन पर टिक लगेगा, बाकी जुड़ जाएँगी। पहले आप उन्हें जाँचेंगे।',
    account: 'किस खाते का स्टेटमेंट',
    accountRequired: 'वह खाता चुनें जिसका यह स्टेटमेंट है।',
    noAccountTitle: 'अभी कोई बैंक खाता नहीं है',
    noAccountMessage: 'स्टेटमेंट बैंक, वॉलेट या कार्ड के खाते का होता है। पहले वह खाता जोड़ें।',
    addAccount: 'खाता जोड़ें',
  },
  rowError: 'लाइन {{rowNumber}}: {{message}}',
  columns: {
    title: 'कॉलम',
    check: 'कॉलम जाँचें',
    missingTitle: 'किस कॉलम में क्या है?',
    missingMessage: 'इस फ़ाइल के कॉलम के नाम ऐप के लिए नए हैं। एक बार बता दें, फिर वे इस खाते के लिए याद रहेंगे।',
    choose: 'कॉलम चुनें',
    layout: 'रकम के कॉलम',
    layouts: { separate: 'रकम के दो कॉलम', single: 'रकम का एक कॉलम' },
    fields: {
      date: 'तारीख़',
      narration: 'विवरण',
      reference: 'चेक या रेफ़रेंस नंबर',
      debit: 'निकासी',
      credit: 'जमा',
      amount: 'रकम',
      direction: 'Dr या Cr',
      balance: 'बैलेंस',
    },
    absent: 'इस फ़ाइल में नहीं है',
    unnamed: 'कॉलम {{number}}',
  },
  preview: {
    closingBalance: 'आख़िरी बैलेंस',
    groups: { new: 'नई', matched: 'मिल गईं', skipped: 'छोड़ी गईं' },
    headings: { new: 'ये लाइनें जुड़ेंगी', matched: 'इन लेन-देन पर टिक लगेगा', skipped: 'ये लाइनें छोड़ दी जाएँगी' },
    empty: {
      new: 'आपके हिसाब में कुछ नहीं छूटा है।',
      matched: 'कोई लाइन किसी लेन-देन से नहीं मिलती।',
      skipped: 'कोई लाइन नहीं छोड़ी गई।',
    },
    imported: 'स्टेटमेंट से पहले ही इंपोर्ट हो चुकी है।',
    beforeOpening: 'खाते की शुरुआती तारीख़ से पहले की है, इसलिए शुरुआती बैलेंस में शामिल है।',
    distant: 'आपने इसे {{count}} दिन पहले की तारीख़ में दर्ज किया था। जाँचें कि यह वही भुगतान है।',
    undoMatch: 'यह अलग है',
    redoMatch: 'फिर से मिलाएँ',
    matchUndone: 'आपने इसे अलग बताया है, इसलिए यह जुड़ेगी।',
    transferTo: '{{account}} में ट्रांसफ़र',
    transferFrom: '{{account}} से ट्रांसफ़र',
    commit: {
      both: '{{matchedCount, number}} टिक करें, {{newCount, number}} जोड़ें',
      matched_one: '{{count, number}} लेन-देन टिक करें',
      matched_other: '{{count, number}} लेन-देन टिक करें',
      new_one: '{{count, number}} लेन-देन जोड़ें',
      new_other: '{{count, number}} लेन-देन जोड़ें',
    },
  },
  classify: {
    otherAccount: { withdrawal: 'किस खाते में', deposit: 'किस खाते से' },
    similar_one: 'ऐसी {{count, number}} और लाइन के लिए भी',
    similar_other: 'ऐसी {{count, number}} और लाइनों के लिए भी',
  },
  done: {
    title: 'स्टेटमेंट इंपोर्ट हो गया',
    nothingTitle: 'इंपोर्ट के लिए कुछ नया नहीं',
    counts: '{{matchedCount, number}} मिले और टिक हुए, {{newCount, number}} नए जुड़े।',
    hasDraft: 'इसका आख़िरी बैलेंस मिलान के लिए तैयार है।',
    reconcile: '{{account}} का मिलान करें',
  },
  undoMessage:
    'इससे जुड़े लेन-देन रद्द होंगे और इसके टिक हटेंगे, चाहे उनका मिलान हो चुका हो। फिर आप फ़ाइल दोबारा इंपोर्ट कर सकते हैं।',
  undone: 'इंपोर्ट वापस लिया गया',
};
