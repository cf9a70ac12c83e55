import type { duplicates as english } from '../en/duplicates';
import type { Translation } from '../translation';

export const duplicates: Translation<typeof english> = {
  title: 'शायद दोहरी एंट्री',
  position: '{{total}} में से {{position}}',
  previous: 'पिछली जोड़ी',
  next: 'अगली जोड़ी',
  sameParty: 'वही खाता, रकम और पार्टी, {{distance}}।',
  sameReference: 'वही खाता, रकम और बिल नंबर, {{distance}}।',
  sameDay: 'एक ही दिन',
  oneDayApart: 'एक दिन के अंतर से',
  recordedFirst: 'पहले दर्ज हुई',
  recordedLater: 'बाद में दर्ज हुई',
  voidThisOne: 'इसे रद्द करें',
  notDuplicate: 'दोहरी एंट्री नहीं है',
  cleared: 'दोनों एंट्री रखी गईं',
  showInHistory: 'सभी को लेन-देन में देखें',
  empty: {
    title: 'कोई दोहरी एंट्री नहीं',
    message: 'एक जैसी दिखने वाली एंट्री जाँच के लिए यहाँ दिखेंगी।',
  },
};
