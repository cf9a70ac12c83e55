import type { shell as english } from '../en/shell';
import type { Translation } from '../translation';

export const shell: Translation<typeof english> = {
  tabs: { index: 'होम', history: 'लेन-देन', add: 'जोड़ें', labour: 'मज़दूरी', reports: 'रिपोर्ट' },
  cannotOpen: {
    title: 'आपका हिसाब नहीं खुल सका',
    message:
      'कुछ भी मिटा नहीं है। फ़ोन में थोड़ी जगह खाली करें या फ़ोन बंद करके चालू करें और फिर कोशिश करें। ऐप न हटाएँ और उसका डेटा साफ़ न करें, वरना हिसाब मिट जाएगा।',
  },
  databaseTooNew: {
    title: 'हिसाब खोलने के लिए ऐप अपडेट करें',
    message:
      'यह हिसाब ऐप के नए वर्ज़न से सेव हुआ है और इसमें कुछ नहीं बदला गया। इसी ऐप के ऊपर नया वर्ज़न इंस्टॉल करें। ऐप न हटाएँ, वरना हिसाब मिट जाएगा।',
  },
  unexpected: {
    title: 'कुछ गड़बड़ हो गई',
    message: 'आपने जो सेव किया है, वह सुरक्षित है। फिर कोशिश करें या ऐप बंद करके फिर खोलें।',
  },
};
