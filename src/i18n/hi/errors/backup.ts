import type { BackupErrorCode } from '@/core/common/error-codes';

export const backupErrors: Record<BackupErrorCode, string> = {
  backupTooLarge: 'यह फ़ाइल {{gigabytes}} GB से बड़ी है। ऐप इससे बड़ी फ़ाइल वापस नहीं ला सकता।',
  backupUnrecognised:
    'यह इस ऐप की बैकअप या सेटअप फ़ाइल नहीं है। वह फ़ाइल ढूँढें जिसका नाम “farm-” से शुरू और “.json” पर ख़त्म होता है।',
  backupIsConfiguration:
    'यह सेटअप फ़ाइल है, बैकअप नहीं: इसमें लेन-देन और हाज़िरी नहीं है। वह फ़ाइल चुनें जिसका नाम “farm-backup” से शुरू होता है।',
  configurationIsBackup: 'यह पूरा बैकअप है, सेटअप फ़ाइल नहीं। इसके लिए “बैकअप वापस लाएँ” चुनें।',
  backupVersionUnknown: 'यह फ़ाइल वर्ज़न {{version}} की है, जिसे यह ऐप नहीं पढ़ सकता। ऐप अपडेट करके फिर कोशिश करें।',
  backupTruncated: 'यह फ़ाइल अधूरी है। शायद पूरी कॉपी नहीं हुई। इसे फिर से डाउनलोड या कॉपी करें।',
  backupNotUtf8: 'यह फ़ाइल किसी दूसरी एन्कोडिंग में सेव की गई है। असली फ़ाइल लें, या इसे UTF-8 में सेव करें।',
  backupReformatted:
    'किसी दूसरे प्रोग्राम ने इस फ़ाइल की बनावट बदल दी है। {{megabytes}} MB से बड़ी फ़ाइल ऐप तभी पढ़ सकता है जब वह बदली न गई हो। असली फ़ाइल लें।',
  backupMalformed: 'इस फ़ाइल का कुछ हिस्सा ख़राब है और पढ़ा नहीं जा सकता। इसकी दूसरी कॉपी लें।',
  backupTableMissing: 'इस फ़ाइल में “{{table}}” सूची नहीं है। इसकी दूसरी कॉपी लें।',
  backupContentUnknown: 'इस फ़ाइल में “{{name}}” है, जिसे यह ऐप नहीं पहचानता। असली फ़ाइल लें।',
  backupRowCountDiffers:
    '“{{table}}” सूची में {{expectedCount, number}} रिकॉर्ड होने चाहिए, पर {{rowCount, number}} हैं। इस फ़ाइल की दूसरी कॉपी लें।',
  backupFieldMissing: '“{{table}}” के रिकॉर्ड {{rowNumber}} में “{{column}}” नहीं है। इस फ़ाइल की दूसरी कॉपी लें।',
  backupFieldWrongType:
    '“{{table}}” के रिकॉर्ड {{rowNumber}} में “{{column}}” में ग़लत तरह की जानकारी है। इस फ़ाइल की दूसरी कॉपी लें।',
  backupRowInvalid:
    '“{{table}}” के रिकॉर्ड {{rowNumber}} की कोई जानकारी सही नहीं है या दूसरे रिकॉर्ड में पहले से है। इस फ़ाइल की दूसरी कॉपी लें।',
  databaseCorrupt:
    'इस फ़ोन का हिसाब ख़राब हो गया है, इसलिए बाद में उस पर लौटा नहीं जा सकेगा। आप उसे अलग रखकर उसकी जगह अपना बैकअप वापस ला सकते हैं। वह मिटाया नहीं जाएगा।',
  backupRowRepeated: '“{{table}}” में एक रिकॉर्ड दो बार है। इस फ़ाइल की दूसरी कॉपी लें।',
  backupReferenceDangling:
    '“{{table}}” का एक रिकॉर्ड “{{parent}}” के ऐसे रिकॉर्ड से जुड़ा है जो इस फ़ाइल में नहीं है। इसकी दूसरी कॉपी लें।',
  backupRecordMissing: '“{{table}}” सूची में ऐप के लिए ज़रूरी एक रिकॉर्ड नहीं है। इस फ़ाइल की दूसरी कॉपी लें।',
};
