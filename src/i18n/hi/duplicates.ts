import type { duplicates as english } from '../en/duplicates';
import type { Translation } from '../translation';

export const duplicates: Translation<typeof english> = {
  title: 'शायद दोहरे लेन-देन',
  position: '{{total}} में से {{position}}',
  previous: 'पिछली जोड़ी',
  next: 'अगली जोड़ी',
  sameParty: 'वही खाता, रकम और पार्टी, {{distance}}।',
  sameReference: 'वही खाता, रकम और बिल नंबर, {{distance}}।',
  exactCopy: 'वही खाता, रकम, श्रेणी और नोट, {{distance}}।',
  sameExportedId: 'बाद वाला लेन-देन पहले वाले के एक्सपोर्ट से इंपोर्ट हुआ है। दोनों में से एक में बदलाव हुआ है।',
  sameDay: 'एक ही दिन',
  oneDayApart: 'एक दिन के अंतर से',
  recordedFirst: 'पहले दर्ज हुआ',
  recordedLater: 'बाद में दर्ज हुआ',
  voidThisOne: 'इसे रद्द करें',
  notDuplicate: 'दोहरा नहीं है',
  cleared: 'दोनों लेन-देन रखे गए',
  showInHistory: 'सभी को लेन-देन में देखें',
  empty: {
    title: 'कोई दोहरा लेन-देन नहीं',
    message: 'एक जैसे दिखने वाले लेन-देन जाँच के लिए यहाँ दिखेंगे।',
  },
};
