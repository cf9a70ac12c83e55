import type { exportMessages as english } from '../en/export';
import type { Translation } from '../translation';

export const exportMessages: Translation<typeof english> = {
  title: 'एक्सपोर्ट',
  transactions: { title: 'सारे लेन-देन', subtitle: 'स्प्रेडशीट के लिए CSV। कुछ ही भेजने हों तो “लेन-देन” में फ़िल्टर लगाएँ।' },
  configuration: { title: 'सेटअप फ़ाइल', subtitle: 'नया फ़ोन सेट करने के लिए खाते, श्रेणियाँ, लोग और मज़दूरी की दरें' },
  writing: 'फ़ाइल बन रही है',
  empty: 'एक्सपोर्ट करने के लिए कोई लेन-देन नहीं है।',
  share: 'भेजें',
  shareAgain: 'फिर भेजें',
  rowCount_one: '{{count, number}} लेन-देन',
  rowCount_other: '{{count, number}} लेन-देन',
  parts: {
    title: 'लेन-देन एक्सपोर्ट करें',
    oneFile: 'एक फ़ाइल, स्प्रेडशीट के लिए',
    heading: 'हिस्सों में, इंपोर्ट के लिए',
    explanation:
      'यह ऐप एक फ़ाइल से ज़्यादा से ज़्यादा {{maxRowCount, number}} लाइनें और {{megabytes}} MB इंपोर्ट करता है।',
    part: '{{total}} में से हिस्सा {{number}}',
  },
};
