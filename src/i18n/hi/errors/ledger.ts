import type { LedgerErrorCode } from '@/core/common/error-codes';

export const ledgerErrors: Record<LedgerErrorCode, string> = {
  sameAccount: 'पैसा भेजने के लिए कोई दूसरा खाता चुनें।',
  transferHasCategory: 'ट्रांसफ़र की कोई श्रेणी नहीं होती।',
  toAccountWithoutTransfer: 'दूसरा खाता सिर्फ़ ट्रांसफ़र में होता है।',
  categoryTypeMismatch: 'यह श्रेणी दूसरे प्रकार के लेन-देन के लिए है।',
  subcategoryMismatch: 'यह उप-श्रेणी किसी दूसरी श्रेणी की है।',
  unitWithoutQuantity: 'इस इकाई के लिए मात्रा लिखें।',
  labourCategory: 'पेशगी और उसकी वापसी “मज़दूरी” में दर्ज करें।',
  ownedByLabour: 'यह लेन-देन मज़दूरी के रिकॉर्ड से जुड़ा है। इसे “मज़दूरी” में बदलें।',
  transactionVoid: 'यह लेन-देन रद्द है। पहले इसे बहाल करें।',
};
